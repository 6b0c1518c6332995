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
