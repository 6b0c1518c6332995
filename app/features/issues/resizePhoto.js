import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import { PHOTO_EDGE } from '#rules/issues.js'

// Gives the address of a JPEG whose longer side is at most PHOTO_EDGE.
export default async function resizePhoto(uri) {
  // Measured after decoding, as a picker's own figures may ignore how the phone was held.
  const original = await ImageManipulator.manipulate(uri).renderAsync()
  const longerSide = original.width >= original.height ? 'width' : 'height'
  const fitted =
    original[longerSide] > PHOTO_EDGE
      ? await ImageManipulator.manipulate(uri)
          .resize({ [longerSide]: PHOTO_EDGE })
          .renderAsync()
      : original
  return (await fitted.saveAsync({ format: SaveFormat.JPEG, compress: 0.75 }))
    .uri
}
