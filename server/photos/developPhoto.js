import sharp from 'sharp'
import { refusal } from '#rules/errors.js'
import { PHOTO_EDGE } from '#rules/issues.js'
import { colors } from '#rules/theme.js'

const MAX_MEGAPIXELS = 50
const THUMBNAIL_EDGE = 360

// Each upload is read once, and only by the three decoders that photos need.
sharp.cache(false)
sharp.block({ operation: ['VipsForeignLoad'] })
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp'].map(
    (format) => `VipsForeignLoad${format}`
  ),
})

const refuseFile = () =>
  Promise.reject(refusal('not_a_photo', { field: 'file' }))

// Gives upright JPEGs with no metadata, so that no location leaves a phone.
export async function developPhoto(bytes) {
  if (bytes.length === 0) return refuseFile()
  const open = () =>
    sharp(bytes, { autoOrient: true, limitInputPixels: false, failOn: 'error' })
  const { width, height } = await open().metadata().catch(refuseFile)
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw refusal('too_large', { params: { limit: `${MAX_MEGAPIXELS} MP` } })
  }
  const within = (edge) =>
    open()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: colors.paper })
      .jpeg({ quality: 80 })
      .toBuffer()
      .catch(refuseFile)
  return {
    picture: await within(PHOTO_EDGE),
    thumbnail: await within(THUMBNAIL_EDGE),
  }
}
