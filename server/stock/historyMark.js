import { prepared } from '../db/prepared.js'

// Every change to a product adds a row to one of these logs. A mark is the number
// and time of the newest row of each, or zeros while it is empty.
const logs = Object.entries({
  auditLog: 'at',
  stockMovements: 'createdAt',
}).map(([table, time]) => {
  const rows = (db) => db.selectFrom(table).select(['seq', `${time} as time`])
  return {
    newest: prepared((db) => rows(db).orderBy('seq', 'desc').limit(1)),
    bySeq: prepared((db, slot) => rows(db).where('seq', '=', slot('seq'))),
  }
})

export async function readHistoryMark(db) {
  const mark = []
  for (const { newest } of logs) {
    const [row] = await newest(db)
    mark.push(row?.seq ?? 0, row?.time ?? 0)
  }
  return mark
}

// False for a mark from another plant, or of changes that a restore has lost.
export async function isOurMark(db, mark) {
  for (const [index, { bySeq }] of logs.entries()) {
    const [seq, time] = mark.slice(index * 2)
    const [row] = await bySeq(db, { seq })
    if ((row?.time ?? 0) !== time) return false
  }
  return true
}
