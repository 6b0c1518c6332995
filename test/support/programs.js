import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

// The path of the first of `names` that is on the PATH or in `otherFolders`.
export const findProgram = (names, otherFolders = []) =>
  [...process.env.PATH.split(delimiter), ...otherFolders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find(existsSync)
