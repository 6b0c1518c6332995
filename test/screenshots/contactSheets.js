import { mkdir } from 'node:fs/promises'
import { chunk, groupBy } from 'es-toolkit'
import sharp from 'sharp'

const [SHEET_WIDTH, GAP, CAPTION] = [2100, 12, 30]

const captionOf = ({ name }) => ({
  text: {
    text: `<span color="white">${name}</span>`,
    font: 'sans 18',
    rgba: true,
  },
})

function drawSheet(pictures, columns, file) {
  const width = pictures[0].size.width + GAP
  const height = pictures[0].size.height + CAPTION
  const layers = pictures.flatMap((picture, index) => {
    const left = (index % columns) * width
    const top = Math.floor(index / columns) * height
    return [
      { input: captionOf(picture), left, top: top + GAP / 2 },
      { input: picture.bytes, left, top: top + CAPTION },
    ]
  })
  const create = {
    width: width * Math.min(columns, pictures.length),
    height: height * Math.ceil(pictures.length / columns),
    channels: 3,
    background: 'dimgray',
  }
  return sharp({ create }).composite(layers).toFile(file)
}

// Lays the pictures of each `take` side by side, in two rows a sheet.
export async function writeContactSheets(pictures, folder) {
  await mkdir(folder, { recursive: true })
  const takes = groupBy(pictures, ({ take }) => take)
  for (const [take, alike] of Object.entries(takes)) {
    const columns = Math.max(2, Math.round(SHEET_WIDTH / alike[0].size.width))
    for (const [index, some] of chunk(alike, columns * 2).entries())
      await drawSheet(some, columns, `${folder}/${take}-${index + 1}.png`)
  }
}
