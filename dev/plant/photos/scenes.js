import { blotch, cloud, lit, mix, ramp } from './paint.js'

const { abs, exp, sin, sqrt } = Math

const RUBBER = [88, 86, 88]
const STEEL = [172, 176, 180]
const BRASS = [196, 152, 72]
const MACHINE_PAINT = [92, 128, 116]
const CONCRETE = [152, 149, 142]
const YELLOW = [232, 194, 52]
const OIL = [34, 24, 12]
const WHITE = [238, 241, 244]

const distance = (x, y) => sqrt(x * x + y * y)

// The light on something round, from -1 at one edge to 1 at the other.
const round = (across) =>
  0.25 +
  0.6 * sqrt(1 - across * across) +
  0.45 * exp(-30 * (across + 0.35) ** 2)

const pressFrame = (x, y) =>
  lit(MACHINE_PAINT, 0.35 + 0.6 * blotch(x, y / 8, 7) + 0.2 * blotch(x, y, 4))

function bladderSkin(x, y, across) {
  const vents = ramp(sin(Math.asin(across) * 34 + y * 70), 0.75, 1)
  const fromFault = distance(x - 0.05, (y - 0.04) * 1.2)
  const cracks =
    fromFault < 0.15 &&
    ramp(abs(cloud(x, y * 1.8, 17) - 0.5), 0.035, 0.01) *
      ramp(fromFault, 0.15, 0.09)
  const wear = 0.85 + 0.3 * cloud(x, y, 9) - 0.2 * vents
  const chalk =
    ramp(abs(fromFault - 0.17 - 0.025 * blotch(x, y, 5)), 0.009, 0.004) *
    ramp(blotch(x, y, 220), 0, 0.6)
  const rubber = lit(RUBBER, round(across) * wear * (1 - 0.85 * cracks))
  return mix(rubber, YELLOW, chalk)
}

export function crackedBladder(x, y) {
  const height = abs(y)
  const bulge = height < 0.36 && 0.2 + 0.2 * sqrt(1 - (height / 0.36) ** 3)
  if (abs(x) < bulge) return bladderSkin(x, y, x / bulge)
  const metal = height < 0.42 ? 0.25 : y > 0 ? 0.56 : 0.05
  if (abs(x) >= metal) return pressFrame(x, y)
  return lit(STEEL, round(x / metal) * (0.7 + 0.3 * blotch(x / 30, y, 150)))
}

export const cracksUpClose = (x, y) =>
  crackedBladder(0.05 + x * 0.4 + y * 0.06, 0.04 + y * 0.4 - x * 0.06)

function hose(x, y) {
  if (x < -0.4) return lit(STEEL, 0.4 + 0.3 * cloud(x * 6, y, 5))
  const offAxis = y - 0.12 - 0.4 * Math.max(0, x + 0.1) ** 2
  const radius = x < -0.26 ? 0.125 : x < -0.1 ? 0.09 : 0.075
  if (abs(offAxis) >= radius) return lit(pressFrame(x, y), 0.65)
  const across = offAxis / radius
  const tarnish = 0.7 + 0.4 * cloud(x, y, 25)
  if (x < -0.26) return lit(BRASS, (0.8 - 0.3 * Math.round(across)) * tarnish)
  if (x < -0.1) return lit(BRASS, round(across) * tarnish)
  const braid = sin(x * 130 + across * 9) * sin(x * 130 - across * 9)
  return lit(STEEL, round(across) * tarnish * (0.8 + 0.25 * braid))
}

export function steamLeak(x, y) {
  const along = (x + 0.1) * 0.7 - (y - 0.07) * 0.7
  if (along <= 0) return hose(x, y)
  const aside = ((x + 0.1) * 0.7 + (y - 0.07) * 0.7) / (0.006 + along * 0.33)
  const billows = 1.2 - along * 2.4 * (1 - cloud(x, y, 9))
  return mix(hose(x, y), WHITE, ramp(exp(-aside * aside) * billows, 0, 1))
}

export function oilOnWalkway(x, y) {
  const depth = 1 / (y + 1.3)
  const [side, ahead] = [x * depth, depth * 1.3]
  const scuffs = cloud(side, ahead, 40)
  const line =
    ramp(abs(abs(side) - 0.36), 0.03, 0.027) * ramp(scuffs, 0.15, 0.4)
  const floor = lit(
    mix(CONCRETE, YELLOW, line),
    0.7 + 0.3 * cloud(side, ahead, 4) + 0.12 * scuffs
  )
  const shore =
    distance(side - 0.06, (ahead - 1) * 1.6) + 0.22 * blotch(side, ahead, 8)
  const lamp = exp(-900 * (x - 0.02 + y / 3) ** 2 - 160 * (y + 0.02) ** 2)
  const soaked =
    0.3 * ramp(shore, 0.37, 0.32) + 0.62 * ramp(shore, 0.325, 0.318)
  return mix(floor, mix(OIL, WHITE, 0.6 * lamp), soaked)
}
