import { sql } from 'kysely'

// PostgreSQL appends to a text index's pending list, which every search reads
// through. This merges that list, and holds up no write.
export async function settleIndex(db, name) {
  if (db.engine === 'postgres')
    await sql`select gin_clean_pending_list(${name})`.execute(db)
}
