import { buffer } from 'node:stream/consumers'
import yauzl from 'yauzl'
import { importLimits } from '#rules/imports.js'
import { limitRefusal } from '../problems.js'

const MAX_PARTS = 2000

// Gives a workbook's XML parts by name. The unzipper stops at a part that
// outgrows its declared size, so the sum of those sizes bounds the work.
export async function unpackWorkbook(bytes) {
  const tooLarge = () =>
    limitRefusal('unpacks_too_large', importLimits.unpackedBytes / 2 ** 20)
  const archive = await yauzl.fromBufferPromise(bytes)
  if (archive.entryCount > MAX_PARTS) throw tooLarge()

  const parts = new Map()
  let size = 0
  for await (const entry of archive.eachEntry()) {
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue
    size += entry.uncompressedSize
    if (size > importLimits.unpackedBytes) throw tooLarge()
    const content = await buffer(await archive.openReadStreamPromise(entry))
    parts.set(entry.fileName, content.toString())
  }
  return parts
}
