import { Directory, File, Paths } from 'expo-file-system'
import { wipeAtSignOut } from '../session'

// The system may empty the cache folder at any time, but never this one. Only
// ids are stored elsewhere, as iOS moves the folder when the app is updated.
const folder = () => new Directory(Paths.document, 'outbox-photos')
const fileOf = (id) => new File(folder(), `${id}.jpg`)

// Each library that a photo passes through leaves a copy in a cache folder of its own.
for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
  wipeAtSignOut(() => {
    const copies = new Directory(Paths.cache, name)
    if (copies.exists) copies.delete()
  })
}

export default {
  async keep(id, uri) {
    folder().create({ idempotent: true })
    await new File(uri).copy(fileOf(id))
  },
  uriOf: async (id) => (fileOf(id).exists ? fileOf(id).uri : null),
  async formPart(id) {
    const file = fileOf(id)
    return file.exists && { uri: file.uri, name: file.name, type: 'image/jpeg' }
  },
  async remove(id) {
    if (fileOf(id).exists) fileOf(id).delete()
  },
}
