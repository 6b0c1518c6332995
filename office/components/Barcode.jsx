import { code128, drawingSVG, qrcode } from 'bwip-js/browser'
import { memo } from 'react'

const encoders = {
  qr: (text) => qrcode({ text, eclevel: 'Q' }, drawingSVG()),
  bars: (text) => code128({ text, height: 10 }, drawingSVG()),
}

// Bars hold only plain ASCII, and a long text would make them too fine to scan.
export const fitsInBars = (text) => /^[ -~]{1,16}$/.test(text)

// `symbol` is "qr" or "bars". It is black, so it needs a light ground with a margin.
function Barcode({ symbol = 'qr', text, ...image }) {
  const svg = encoders[symbol](text).replace(
    '<svg ',
    '<svg preserveAspectRatio="none" '
  )
  return (
    <img
      src={`data:image/svg+xml,${encodeURIComponent(svg)}`}
      alt=""
      {...image}
    />
  )
}

export default memo(Barcode)
