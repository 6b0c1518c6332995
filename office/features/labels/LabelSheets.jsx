import { chunk } from 'es-toolkit'
import { colors } from '#rules/theme.js'
import Barcode, { fitsInBars } from '../../components/Barcode.jsx'
import { labelsPerSheet, papers } from './papers.js'
import './labels.css'

const LONG_CODE = 8

function sheetStyle({
  width,
  height,
  columns,
  rows,
  labelWidth,
  labelHeight,
  gap,
}) {
  return {
    width: `${width}mm`,
    height: `${height}mm`,
    gridTemplate: `repeat(${rows}, ${labelHeight}mm) / repeat(${columns}, ${labelWidth}mm)`,
    columnGap: `${gap}mm`,
    color: colors.ink,
    background: colors.paper,
  }
}

function Label({ code, text, note, symbol: wanted }) {
  const symbol = fitsInBars(text) ? wanted : 'qr'
  return (
    <figure aria-label={code} className={`label label-${symbol}`}>
      <Barcode symbol={symbol} text={text} />
      <figcaption>
        <strong data-long={code.length > LONG_CODE}>{code}</strong>
        <span>{note}</span>
      </figcaption>
    </figure>
  )
}

// `used` places stay blank at the start, for a sheet that is partly peeled.
export default function LabelSheets({ labels, paper, symbol, used }) {
  const places = [
    ...Array.from({ length: used }, (_, place) => (
      <div key={`used ${place}`} />
    )),
    ...labels.map((label) => (
      <Label key={label.code} symbol={symbol} {...label} />
    )),
  ]
  return chunk(places, labelsPerSheet(paper)).map((onSheet, sheet) => (
    <div key={sheet} className="label-sheet" style={sheetStyle(papers[paper])}>
      {onSheet}
    </div>
  ))
}
