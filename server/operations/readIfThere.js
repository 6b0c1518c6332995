import { readFile } from 'node:fs/promises'

// For `catch`: a missing file or folder gives `value`.
export const whenMissing = (value) => (error) => {
  if (error.code !== 'ENOENT') throw error
  return value
}

export const readIfThere = (path) =>
  readFile(path, 'utf8').catch(whenMissing(null))
