import { sql } from 'kysely'
import { refusal } from '#rules/errors.js'
import { MAX_EXPORT_ROWS } from '#rules/imports.js'
import { readCalendar, readPlant } from '../../plant/plant.js'
import { derivedValues, exportColumns } from './columns.js'
import { exportQueries } from './queries.js'
import { fileWriters } from './writeFile.js'

// `from` and `to` are production dates, and both count.
async function rangeOf(db, { from, to }) {
  const { shiftsBetween } = await readCalendar(db)
  return {
    from: from ? shiftsBetween(from, from)[0].from : 0,
    to: to ? shiftsBetween(to, to).at(-1).to : Number.MAX_SAFE_INTEGER,
  }
}

async function readRows(db, kind, dates) {
  const query = exportQueries[kind](db, await rangeOf(db, dates))
  const rowPastLimit = query
    .clearSelect()
    .clearOrderBy()
    .select(sql`1`.as('one'))
    .limit(1)
    .offset(MAX_EXPORT_ROWS)
  if (await rowPastLimit.executeTakeFirst()) {
    throw refusal('export_too_large', {
      params: { limit: MAX_EXPORT_ROWS.toLocaleString('en') },
    })
  }
  const names = Object.keys(exportColumns[kind])
  return (await query.execute())
    .map((row) => Object.assign(row, derivedValues[kind]?.(row)))
    .map((row) => names.map((name) => row[name]))
}

export default async function exportFile(
  db,
  { kind, format, isTemplate, ...dates }
) {
  const { timeZone } = await readPlant(db)
  const rows = isTemplate ? [] : await readRows(db, kind, dates)
  return fileWriters[format](exportColumns[kind], rows, {
    sheet: kind,
    timeZone,
  })
}
