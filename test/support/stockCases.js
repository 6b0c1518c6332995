// Searches and scans that the server and the phone must both get right.

const product = (code, name, barcode = null) => ({
  code,
  name,
  barcode,
  unit: 'pcs',
  minLevel: 0,
})

export const awkwardProducts = [
  product('SP-10', 'Spare for V-1 actuator'),
  product('V-10', 'Tandem roller bearing'),
  product('V-1', 'Válvula de vapor', '036000291452'),
  product('BL-1', 'Màng lưu hóa', '96385074'),
  product('SE-1', 'Đệm kín', '042100005264'),
  product('SE-2', 'Clamp ring, 15" "heavy"'),
  product('MO-1', 'Mould segment', 'MLD/205-55 #2?'),
  product('CH-1', 'Silica 50% blend'),
  product('CH-2', 'Silica 500 blend'),
  product('CH_3', 'Zinc oxide\\pellets'),
  product('GA-1', 'Gasket 150x25x12'),
  product('GA-2', 'Gasket', '2015025001200'),
  product('TY-1', 'Tyre 205/55R16 91V'),
  product('TY-2', 'Tyre 205/55 R16 94W'),
  product('TY-3', 'Tyre 205/55 R17'),
  product('TY-4', 'Truck tyre 315/80 R22.5'),
]

const each = (inputs, outcome) => inputs.map((input) => [input, outcome])

// What is typed, and the codes that it finds, in any order.
export const searchCases = [
  ['50%', ['CH-1']],
  ['%', ['CH-1']],
  ['_', ['CH_3']],
  ['\\', ['CH_3']],
  ['xi', ['CH_3']],
  ['"heavy"', ['SE-2']],
  ...each(['valvula', ' VAPOR  válvula ', '0036000291452', '0002914'], ['V-1']),
  ['mang luu hoa', ['BL-1']],
  ...each(
    ['205/55R16', '205/55 r16', '205 55 16', '2055516', 'tyre 2055516'],
    ['TY-1', 'TY-2']
  ),
  ['150 25 12', ['GA-1']],
  ['gasket 150', ['GA-1', 'GA-2']],
  ['94w 205/55r16', ['TY-2']],
  ['205/55r1', ['TY-1', 'TY-2', 'TY-3']],
  ...each(['315/80r22,5', '31580225'], ['TY-4']),
  ...each(
    ['05551', 'qx', 'silica OR zinc', "'; --", '* NEAR(', 'x\0q', '🛞'],
    []
  ),
]

// What is typed, and the codes that it finds, best first.
export const rankingCases = [
  ['v-1', ['V-1', 'V-10', 'SP-10']],
  ['dem', ['SE-1', 'V-10']],
  ['ring', ['SE-2', 'V-10']],
]

// What is scanned, and the code of its product.
export const scanCases = [
  ...each(
    [
      '036000291452',
      '0036000291452',
      '00036000291452',
      '0 36000 29145 2',
      '010003600029145210LOT7',
      ']C1010003600029145210LOT7',
      ']d210LOT7\x1d0100036000291452',
      '(01)00036000291452(10)LOT7',
      'https://id.plant.example/01/00036000291452/10/LOT7',
      ' v-1\n',
    ],
    'V-1'
  ),
  ['00000096385074', 'BL-1'],
  ['04252614', 'SE-1'],
  ['MLD/205-55 #2?', 'MO-1'],
  ...each(['36000291452', '4006381333931', 'V-', '%', '\0'], undefined),
]
