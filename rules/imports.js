const MEGABYTE = 2 ** 20

export const importLimits = {
  bytes: 30 * MEGABYTE,
  unpackedBytes: 150 * MEGABYTE,
  columns: 500,
  cells: 10_000_000,
  rows: {
    users: 10_000,
    presses: 5000,
    bladders: 100_000,
    products: 200_000,
    locations: 20_000,
    stock: 500_000,
    cures: 200_000,
  },
}

export const MAX_EXPORT_ROWS = 500_000

export const fileFormats = ['xlsx', 'csv']
export const numberStyles = ['point', 'comma']
export const dateStyles = ['dmy', 'mdy']
export const importPhases = [
  'reading',
  'checking',
  'comparing',
  'saving',
  'indexing',
]

export const encodings = [
  'utf-8',
  'utf-16',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'windows-1258',
  'windows-874',
  'macintosh',
  'gb18030',
  'big5',
  'shift_jis',
  'euc-kr',
]

// Every file has a `needed` column, and a file that adds records a `required` one.
// `aliases` are other headings for the column, the likeliest first.
const column =
  (presence) =>
  (type, ...aliases) => ({ presence, type, aliases })
const [needed, required, optional] = ['needed', 'required', 'optional'].map(
  column
)

const productCodes = ['product code', 'item code', 'item no', 'sku']
const locationCodes = ['location code', 'storage location', 'bin location']

// In an order that imports into an empty plant.
export const importColumns = {
  users: {
    email: needed('text', 'email address', 'work email'),
    employeeNo: required('code', 'employee number', 'employee id'),
    displayName: required('text', 'full name', 'employee name', 'name'),
    role: required('choice'),
    supervisorEmployeeNo: optional('code', 'supervisor employee number'),
    active: optional('flag'),
  },
  presses: {
    code: needed('code', 'press code', 'press'),
    line: required('code'),
  },
  bladders: {
    code: needed('code', 'bladder code', 'bladder'),
    size: required('code', 'bladder size'),
    cureLimit: required('number', 'limit'),
    cureCount: optional('number', 'cures'),
    pressCode: optional('code', 'press'),
  },
  products: {
    code: needed('code', ...productCodes),
    barcode: optional('code', 'gtin', 'ean', 'upc'),
    name: required('text', 'product name', 'item name'),
    unit: required('text', 'unit of measure', 'uom'),
    minLevel: optional('number', 'minimum level', 'min quantity', 'minimum'),
  },
  locations: {
    code: needed('code', ...locationCodes),
    name: required('text', 'location name'),
  },
  stock: {
    productCode: needed('code', ...productCodes),
    locationCode: needed('code', ...locationCodes, 'location'),
    qty: needed('number', 'on hand', 'quantity'),
  },
  cures: {
    pressCode: needed('code', 'press'),
    at: needed('time', 'timestamp', 'date and time', 'time'),
    count: needed('number', 'cures'),
    defects: optional('number'),
    clientId: optional('code'),
  },
}

export const importKinds = Object.keys(importColumns)

// A spreadsheet's name for the column with this number: 1 is A, 27 is AA.
export const columnLetters = (number) =>
  number > 0
    ? columnLetters(Math.floor((number - 1) / 26)) +
      String.fromCharCode(65 + ((number - 1) % 26))
    : ''

export const columnNumber = (letters) =>
  [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0)
