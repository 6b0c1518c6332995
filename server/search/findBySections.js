import { setImmediate as letOthersRun } from 'node:timers/promises'
import { chunk, clamp, identity, keyBy } from 'es-toolkit'
import { sql } from 'kysely'
import { withoutIndex } from '../db/filters.js'
import { selectProposedSections } from './sectionIndex.js'
import {
  MOST_ROWS,
  digestOf,
  firstPlace,
  idsHolding,
  readRows,
  sectionAt,
  selectSections,
  selectStale,
} from './sections.js'

export const SHORT_PATIENCE = 8
const ENDLESS = 1_000_000
const SECTIONS_PER_READ = { first: 4, most: 16 }
const IDS_PER_READ = 100

function readProposed(db, list, { words, from, order }, limit) {
  const proposed = selectStale(db)
    .select('seq')
    .unionAll(selectProposedSections(db, list, words))
  const onwards = (sections) =>
    sections.where(
      firstPlace,
      order === 'desc' ? '<=' : '>=',
      sectionAt(db, list, from).select(['firstKey', 'firstSeq'])
    )
  return selectSections(db, list, order)
    .select('seq')
    .where(withoutIndex(sql`seq in ${proposed}`))
    .$if(Boolean(from), onwards)
    .limit(limit)
    .execute()
}

// Gives null if one is too long to read, or was cut up since it was proposed.
async function readDigests(db, proposed) {
  const seqs = proposed.map(({ seq }) => seq)
  const sections = await db
    .selectFrom('sections')
    .leftJoin('sectionDigests', 'sectionDigests.rowid', 'seq')
    .selectAll()
    .where('seq', 'in', seqs)
    .execute()
  if (sections.length < seqs.length) return null
  for (const section of sections.filter(({ stale }) => stale)) {
    const rows = await readRows(db, section)
    if (rows.length > MOST_ROWS) return null
    Object.assign(section, digestOf(rows))
    await letOthersRun()
  }
  const bySeq = keyBy(sections, ({ seq }) => seq)
  return seqs.map((seq) => bySeq[seq])
}

// The ids of the first `wanted` rows that hold all `words`, in the `order` of `list` and
// from the place `from`. `read(ids)` may turn them into those rows that count.
// Gives null once each match has taken more than `patience` sections to find.
export async function findBySections(db, list, search) {
  const { words, order, wanted, read = identity, patience = ENDLESS } = search
  const most = wanted * patience
  const proposed = await readProposed(db, list, search, most)
  const idsIn = (digest) => {
    const ids = idsHolding(digest, words)
    return order === 'desc' ? ids.reverse() : ids
  }
  const rows = []
  let sectionsRead = 0
  while (proposed.length > sectionsRead) {
    if (sectionsRead >= patience * (rows.length + 1)) return null
    const size = clamp(
      sectionsRead,
      SECTIONS_PER_READ.first,
      SECTIONS_PER_READ.most
    )
    const sections = proposed.slice(sectionsRead, sectionsRead + size)
    const digests = await readDigests(db, sections)
    if (!digests) return null
    for (const ids of chunk(digests.flatMap(idsIn), IDS_PER_READ)) {
      if (rows.push(...(await read(ids))) >= wanted)
        return rows.slice(0, wanted)
      await letOthersRun()
    }
    sectionsRead += sections.length
    await letOthersRun()
  }
  return proposed.length < most ? rows : null
}

// True if the sections show at once that no row holds all `words`.
export async function noneHolds(db, list, words) {
  if (await selectProposedSections(db, list, words).limit(1).executeTakeFirst())
    return false
  const search = { words, wanted: 1, patience: SHORT_PATIENCE }
  return (await findBySections(db, list, search))?.length === 0
}
