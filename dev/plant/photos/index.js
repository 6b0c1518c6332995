import { newId } from '#server/db/ids.js'
import { attachPhoto } from '#server/issues/attachPhoto.js'
import { storePhoto } from '#server/photos/storePhoto.js'
import { paint } from './paint.js'
import {
  crackedBladder,
  cracksUpClose,
  oilOnWalkway,
  steamLeak,
} from './scenes.js'

const scenesOfCategory = {
  press: [steamLeak],
  bladder: [crackedBladder, cracksUpClose],
  safety: [oilOnWalkway],
}

// Gives the open issues their photos. It is no step of the seeding, which every test waits for.
export async function addPhotos({ db, users, openIssues }) {
  for (const { id, category, reporterId } of openIssues) {
    const reporter = Object.values(users).find((user) => user.id === reporterId)
    for (const scene of scenesOfCategory[category]) {
      const upload = { clientId: newId(), bytes: await paint(scene) }
      const { record } = await storePhoto(db, reporter, upload)
      await db.write((trx) => attachPhoto(trx, reporter, id, record.url))
    }
  }
}
