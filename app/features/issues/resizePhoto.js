import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { PHOTO_EDGE } from '#rules/issues.js'

const asJpeg = { format: SaveFormat.JPEG, compress: 0.75 }

// Gives the address of a JPEG whose longer side is at most PHOTO_EDGE.
export default async function resizePhoto(uri) {
  const context = ImageManipulator.manipulate(uri)
  let original, fitted
  try {
    // Measured after decoding, as a picker's own figures may ignore how the phone was held.
    original = await context.renderAsync()
    const longerSide = original.width >= original.height ? 'width' : 'height'
    if (original[longerSide] > PHOTO_EDGE)
      fitted = await context.resize({ [longerSide]: PHOTO_EDGE }).renderAsync()
    return (await (fitted ?? original).saveAsync(asJpeg)).uri
  } finally {
    // A decoded photo can take 200 MB, which must not wait for the garbage collector.
    for (const held of [fitted, original, context]) held?.release()
  }
}
