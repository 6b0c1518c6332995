import escape from 'escape-html'
import { colors } from '#rules/theme.js'
import { currentLanguage } from '../../../contexts/language'
import { cellText, columnLabel } from './cells'
import headingLines from './heading'

const style = `
  @page { size: A4; margin: 14mm }
  body { margin: 0; font: 9.5pt/1.35 system-ui, sans-serif; color: ${colors.ink}; background: ${colors.paper} }
  header { padding-bottom: 8pt; border-bottom: 2pt solid ${colors.action} }
  h1, h2 { font-family: serif; font-weight: normal; break-after: avoid }
  h1 { margin: 0 0 2pt; font-size: 22pt }
  h2 { margin: 16pt 0 4pt; font-size: 13pt }
  p, dd { margin: 0 }
  p, dt, th { color: ${colors.divider} }
  dl { display: flex; gap: 6pt; margin: 12pt 0 0 }
  dl div { flex: 1; display: grid; align-content: space-between; padding: 6pt 8pt; border: 0.5pt solid ${colors.outline}; border-radius: 5pt }
  dt, th { font-size: 8pt }
  dd { font-size: 13pt; font-weight: bold; white-space: nowrap }
  table { width: 100%; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 3pt 5pt; border-bottom: 0.5pt solid ${colors.muted}; text-align: left; vertical-align: top }
  th { vertical-align: bottom; border-bottom-color: ${colors.ink} }
  .figure { text-align: right; font-variant-numeric: tabular-nums }
  .figure + :not(.figure) { padding-left: 14pt }
  td.figure, .short { white-space: nowrap }
  .long { overflow-wrap: anywhere }
`
const SHORT_TEXT = 16

// All text passes through here, so none of it can become markup.
const text = (tag, words, kind = '') =>
  `<${tag} class="${kind}">${escape(words)}</${tag}>`
const wrap = (tag, ...parts) => `<${tag}>${parts.flat().join('')}</${tag}>`

function tableOf(document, { columns, rows, none }) {
  if (rows.length === 0) return text('p', none)
  const figures = columns.filter((column) =>
    rows.some((row) => typeof row[column] === 'number')
  )
  const heading = (column) =>
    text(
      'th',
      columnLabel(column, { short: true }),
      figures.includes(column) ? 'figure' : ''
    )
  const cell = (row) => (column) => {
    const words = cellText(document, column, row)
    const length = words.length > SHORT_TEXT ? 'long' : 'short'
    return text('td', words, figures.includes(column) ? 'figure' : length)
  }
  return wrap(
    'table',
    wrap('thead', wrap('tr', columns.map(heading))),
    wrap(
      'tbody',
      rows.map((row) => wrap('tr', columns.map(cell(row))))
    )
  )
}

export default function asHtml(document) {
  const { title, figures, totals, tables } = document
  const figure = (column) =>
    wrap(
      'div',
      text('dt', columnLabel(column)),
      text('dd', cellText(document, column, totals))
    )
  return [
    `<!doctype html><html lang="${currentLanguage()}">`,
    wrap(
      'head',
      '<meta charset="utf-8">',
      text('title', title),
      wrap('style', style)
    ),
    wrap(
      'body',
      wrap(
        'header',
        text('h1', title),
        headingLines(document).map((line) => text('p', line))
      ),
      wrap('dl', figures.map(figure)),
      tables.map((table) => text('h2', table.title) + tableOf(document, table))
    ),
    '</html>',
  ].join('')
}
