import { checkDigit } from '#rules/barcodes.js'

const list = (text) => text.split('; ')

// Every way to take one choice from each part.
const combine = (...parts) =>
  parts
    .map(list)
    .reduce((names, choices) =>
      names.flatMap((name) => choices.map((choice) => name + choice))
    )

function barcodeOf(code) {
  const digits = `200${code.slice(3)}00001`
  return digits + checkDigit(digits)
}

const product = (code, name, unit, minLevel, levels) => ({
  code,
  name,
  unit,
  minLevel,
  barcode: barcodeOf(code),
  levels,
})

const family = (prefix, first, unit, minLevel, places, ...parts) =>
  combine(...parts).map((name, index) => {
    const levels = list(places).map((place, at) => [
      place,
      Math.ceil(minLevel * (1.3 + ((index * 7 + at * 13 + first) % 31) / 9)),
    ])
    return product(
      `${prefix}-${first + index}`,
      name,
      unit,
      minLevel,
      Object.fromEntries(levels)
    )
  })

export const demoLocations = [
  { code: 'CUR', name: 'Curing store' },
  { code: 'MAIN', name: 'Main warehouse' },
  { code: 'RACK-E', name: 'Line E rack' },
  { code: 'MIX', name: 'Mixing room' },
  { code: 'FG', name: 'Finished goods' },
]

// `levels` is what each location holds now.
export const demoProducts = [
  product('CH-1042', 'Bladder release agent, silicone', 'L', 48, {
    CUR: 50,
    MAIN: 180,
    'RACK-E': 62.5,
  }),
  product('CH-1043', 'Inside tyre paint, water-based', 'L', 100, {
    CUR: 72.5,
    MAIN: 400,
  }),
  product('CH-1044', 'Mould cleaner, dry ice pellets', 'kg', 60, { CUR: 135 }),
  product('SP-1180', 'Vent plug, 2.5 mm', 'pcs', 200, { CUR: 500, MAIN: 2400 }),
  product('SP-2210', 'Clamp ring seal, 15 in', 'pcs', 12, {
    CUR: 24,
    MAIN: 60,
  }),
  product('SP-2214', 'Clamp ring seal, 22.5 in', 'pcs', 8, {
    'RACK-E': 3,
    MAIN: 16,
  }),
  product('SP-3307', 'Steam trap, DN20', 'pcs', 4, { MAIN: 14 }),
  product('SP-4015', 'Platen hose, 1.2 m', 'pcs', 6, { CUR: 8, MAIN: 20 }),
  product('SP-4120', 'Platen thermocouple, type J', 'pcs', 5, { MAIN: 0 }),
  ...family(
    'BL',
    1500,
    'pcs',
    10,
    'MAIN',
    'Curing bladder ',
    'PCR-15; PCR-16; SUV-18; LT-16; TBR-22.5'
  ),
  ...family(
    'CP',
    2500,
    'kg',
    800,
    'MIX',
    'Tread; Sidewall; Innerliner; Apex; Belt skim',
    ' compound, ',
    '55; 60; 65; 70',
    ' ShA, ',
    'masterbatch; final mix'
  ),
  ...family(
    'SE',
    5000,
    'pcs',
    10,
    'MAIN',
    'O-ring; Piston seal; Rod seal',
    ', ',
    '40; 63; 80; 125; 200',
    ' mm, ',
    'EPDM; FKM; PTFE'
  ),
  ...family(
    'VA',
    6000,
    'pcs',
    3,
    'MAIN',
    'Steam; Solenoid; Check',
    ' valve, ',
    'DN15; DN20; DN25; DN40; DN50',
    ', ',
    'stainless; bronze'
  ),
  ...family(
    'TY',
    7000,
    'pcs',
    120,
    'FG',
    'Tyre ',
    '185/60 R15 84H; 195/65 R15 91H; 205/55 R16 91V; 215/60 R16 95V; 225/75 R16 121R; 235/55 R18 100V; 255/60 R18 112H',
    ', ',
    'summer; winter; all-season',
    ', ',
    'standard; reinforced; run-flat; low noise'
  ),
  ...family(
    'TY',
    8000,
    'pcs',
    40,
    'FG',
    'Truck tyre ',
    '295/80; 315/70; 315/80; 385/65',
    ' R22.5, ',
    'long-haul; regional',
    ' ',
    'steer; drive; trailer'
  ),
]
