import Papa from 'papaparse'

// Text that already starts with apostrophes gets one more, so that it too comes back unchanged.
const formulaStart = /^'*[=+\-@\t\r]/

// Gives the text of a CSV file for an array of rows, each an array of values.
// The byte-order mark tells Excel that it is UTF-8. Pass numbers as numbers:
// text that a spreadsheet would run as a formula gets an apostrophe in front.
export const toCsv = (rows) =>
  `\ufeff${Papa.unparse(rows, { escapeFormulae: formulaStart })}\r\n`

export const withoutFormulaGuard = (text) =>
  text.startsWith("'") && formulaStart.test(text) ? text.slice(1) : text
