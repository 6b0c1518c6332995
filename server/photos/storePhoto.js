import { newId } from '../db/ids.js'
import { photoUrlOf } from './records.js'

export async function storePhoto(db, user, { clientId, bytes }) {
  // Loaded on first use: the image library is a good part of the server's memory.
  const { developPhoto } = await import('./developPhoto.js')
  const sizes = await developPhoto(bytes)
  const createdAt = Date.now()
  const row = { id: newId(), clientId, ownerId: user.id, createdAt, ...sizes }
  const { id } = await db.write((trx) =>
    trx
      .insertInto('photos')
      .values(row)
      // A repeat is about to be attached, and must not be pruned just before.
      .onConflict((clash) =>
        clash.columns(['clientId', 'ownerId']).doUpdateSet({ createdAt })
      )
      .returning('id')
      .executeTakeFirstOrThrow()
  )
  return { record: { url: photoUrlOf(id) }, isRepeat: id !== row.id }
}
