import { randomUUID } from 'node:crypto'
import sharp from 'sharp'

// A drawn tyre, with a red mark in the top left corner to tell which way is up.
export function drawnPhoto(width = 2400, height = 1800) {
  const pixels = Buffer.alloc(width * height * 3, 120)
  const radius = Math.min(width, height) * 0.45
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const at = (y * width + x) * 3
      const reach =
        Math.sqrt((x - width / 2) ** 2 + (y - height / 2) ** 2) / radius
      if (reach > 0.55 && reach < 1)
        pixels[at] = pixels[at + 1] = pixels[at + 2] = 30
      if (x < width / 10 && y < height / 10) pixels[at] = 255
    }
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } }).jpeg()
}

export function photoForm(bytes, clientId = randomUUID()) {
  const form = new FormData()
  form.set('clientId', clientId)
  form.set('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg')
  return form
}
