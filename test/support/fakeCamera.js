import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import bwip from 'bwip-js'
import sharp from 'sharp'

const [WIDTH, HEIGHT] = [640, 480]

// `symbology` is one of bwip-js's, such as ean13, code128 or qrcode.
export const drawnBarcode = (symbology, text) =>
  bwip.toBuffer({
    bcid: symbology,
    text,
    scale: 4,
    padding: 20,
    backgroundcolor: 'FFFFFF',
  })

// Gives the arguments that make Chromium's camera see `picture`, in grey, for as
// long as the test `t` runs.
export async function fakeCamera(t, picture) {
  const brightness = await sharp(picture)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'white' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer()
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128)
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F5:1 Ip A1:1 C420jpeg\nFRAME\n`

  const folder = await mkdtemp(join(tmpdir(), 'treadshift-camera-'))
  t.after(() => rm(folder, { recursive: true, force: true }))
  const file = join(folder, 'view.y4m')
  await writeFile(file, [header, brightness, noColour])
  return [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${file}`,
  ]
}
