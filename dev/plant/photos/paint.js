import { clamp } from 'es-toolkit'
import sharp from 'sharp'

const [WIDTH, HEIGHT] = [640, 480]

// 0 before `from`, 1 past `to`, and a slope between them.
export const ramp = (value, from, to) =>
  clamp((value - from) / (to - from), 0, 1)

const between = (from, to, share) => from + (to - from) * share

export const mix = (under, over, share) =>
  share > 0 ? under.map((part, at) => between(part, over[at], share)) : under

export const lit = ([red, green, blue], light) => [
  red * light,
  green * light,
  blue * light,
]

function speck(column, row) {
  const seed = Math.imul(column, 374761393) + Math.imul(row, 668265263)
  return (Math.imul(seed ^ (seed >>> 13), 1274126177) >>> 0) / 2 ** 32
}

// Soft blotches from 0 to 1, about `count` of them across the picture.
export function blotch(x, y, count) {
  const column = Math.floor(x * count)
  const row = Math.floor(y * count)
  const eased = (share) => share * share * (3 - 2 * share)
  const across = eased(x * count - column)
  return between(
    between(speck(column, row), speck(column + 1, row), across),
    between(speck(column, row + 1), speck(column + 1, row + 1), across),
    eased(y * count - row)
  )
}

export const cloud = (x, y, count) =>
  0.6 * blotch(x, y, count) +
  0.27 * blotch(x, y, count * 2.3) +
  0.13 * blotch(x, y, count * 6.1)

// A JPEG of `scene(x, y)`, which gives a colour. The picture is 1 high, and its middle is 0, 0.
export function paint(scene) {
  const pixels = new Uint8ClampedArray(WIDTH * HEIGHT * 3)
  for (let row = 0; row < HEIGHT; row++) {
    for (let column = 0; column < WIDTH; column++) {
      const x = (column - WIDTH / 2) / HEIGHT
      const y = row / HEIGHT - 0.5
      const lens = 1.05 - 0.6 * (x * x + y * y) + 0.08 * speck(column, row)
      pixels.set(lit(scene(x, y), lens), (row * WIDTH + column) * 3)
    }
  }
  const raw = { width: WIDTH, height: HEIGHT, channels: 3 }
  return sharp(pixels, { raw }).jpeg({ quality: 90 }).toBuffer()
}
