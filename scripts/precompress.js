import { readFile, readdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants } from 'node:zlib'

const COMPRESSIBLE = /\.(js|css|html|ttf|wasm|svg)$/

// Writes a .br beside each file, which the server sends in its place.
// The top `quality`, 11, takes twenty times as long to save a tenth more.
export async function precompress(folder, quality = 9) {
  const options = { params: { [constants.BROTLI_PARAM_QUALITY]: quality } }
  for (const name of await readdir(folder, { recursive: true })) {
    if (!COMPRESSIBLE.test(name)) continue
    const path = join(folder, name)
    await writeFile(
      `${path}.br`,
      await promisify(brotliCompress)(await readFile(path), options)
    )
  }
}
