import { t } from '../../services/words.js'

// For each kind: where its records are listed, and what a label holds and says.
export const labelKinds = {
  presses: {
    path: '/presses/register',
    filters: { retired: false },
    labelOf: ({ code, line }) => ({
      text: code,
      note: t('labels.line', { line }),
    }),
  },
  bladders: {
    path: '/bladders',
    filters: { state: 'stock,installed' },
    rangeFields: ['firstCode', 'lastCode'],
    labelOf: ({ code, size, cureLimit }) => ({
      text: code,
      note: t('labels.bladder', { size, cureLimit }),
    }),
  },
  locations: {
    path: '/locations',
    filters: { retired: false },
    labelOf: ({ code, name }) => ({ text: code, note: name }),
  },
  products: {
    path: '/products',
    labelOf: ({ code, barcode, name }) => ({
      text: barcode ?? code,
      note: name,
    }),
  },
}

// In millimetres. Both are the commonest address-label sheets of their paper size.
export const papers = {
  A4: {
    width: 210,
    height: 297,
    columns: 3,
    rows: 7,
    labelWidth: 63.5,
    labelHeight: 38.1,
    gap: 2.5,
  },
  letter: {
    width: 215.9,
    height: 279.4,
    columns: 3,
    rows: 10,
    labelWidth: 66.7,
    labelHeight: 25.4,
    gap: 3.2,
  },
}

export const labelsPerSheet = (paper) =>
  papers[paper].columns * papers[paper].rows
