import { sortBy } from 'es-toolkit'
import { sql } from 'kysely'
import { refusal } from '#rules/errors.js'
import { issueAsSeenBy } from '#rules/issues.js'
import { bladderChangesOf } from '#rules/reports/bladderChanges.js'
import { downtimeStatuses } from '#rules/reports/downtime.js'
import { periodOf } from '#rules/reports/period.js'
import { isoTime } from '#rules/time.js'
import readBladdersDue from '../bladders/due.js'
import { selectIssues, toIssue } from '../issues/records.js'
import { readCalendar } from '../plant/plant.js'
import { findShift, toShift } from '../plant/shifts.js'
import { selectPressLog } from '../presses/pressLog.js'
import { readOutput } from './readOutput.js'
import { readScope } from './readScope.js'
import { readStatusSpans } from './readStatusSpans.js'
import { readWithin } from './readWithin.js'

const MAX_ISSUES_LISTED = 200
const stopOrder = [...downtimeStatuses, 'idle']
const noOutput = { cures: null, defects: null, defectPercent: null }

// Those that the next shift inherits come first.
async function readStops(db, period, now) {
  const stops = (await readStatusSpans(db, period, now)).filter(
    ({ status, retired }) =>
      status !== 'running' && !(retired && status === 'idle')
  )
  return sortBy(stops, [
    ({ end }) => end !== null,
    ({ status }) => stopOrder.indexOf(status),
    'start',
  ]).map((stop) => ({
    ...stop,
    startedAt: isoTime(stop.start),
    endedAt: isoTime(stop.end),
    stoppedSeconds: stop.seconds,
  }))
}

async function readBladderChanges(db, period) {
  const swaps = selectPressLog(db)
    .leftJoin('presses', 'presses.id', 'pressLog.pressId')
    .select('presses.code as pressCode')
    .where((eb) =>
      eb('bladderOutId', 'is not', null).or('bladderInId', 'is not', null)
    )
  const rows = await readWithin(period, swaps, 'at')
  return bladderChangesOf(sortBy(rows, ['at', 'seq'])).map((row) => ({
    ...row,
    changedAt: isoTime(row.at),
  }))
}

// The incoming crew reads the handover in their own shift, which is then the next one.
async function readDueAfter(db, shift, current, now) {
  if (shift.to < current.from) return null
  const { items } = await readBladdersDue(db, now)
  return items.filter(({ when }) => shift.to > now || when !== 'next_shift')
}

async function readOpenIssues(db, user, shift) {
  const rows = await selectIssues(db)
    .select(({ fn }) => fn.countAll().over().as('total'))
    .where('urgency', '>', 0)
    // The plus keeps SQLite on the urgency index, which skips the years of closed issues.
    .where(sql`+"capturedAt"`, '<', shift.to)
    .orderBy('urgency', 'desc')
    .orderBy('issues.seq', 'desc')
    .limit(MAX_ISSUES_LISTED)
    .execute()
  return {
    total: rows[0]?.total ?? 0,
    items: rows.map((row) => ({
      pressId: row.pressId,
      pressCode: row.pressCode,
      issue: issueAsSeenBy(user, toIssue(row)),
    })),
  }
}

export default async function readHandover(db, { user, now, ...asked }) {
  const calendar = await readCalendar(db)
  const current = calendar.shiftAt(now)
  const { date = current.date } = asked
  const shift = await findShift(db, {
    date,
    shift: asked.shift ?? current.shift,
  })
  if (shift.from > now) throw refusal('handover_too_early', { field: 'shift' })

  const scope = await readScope(
    db,
    { from: date, to: date, shift: shift.shift },
    now
  )
  const period = periodOf([shift])
  const { totals, byLine } = await readOutput(db, scope)
  const issues = await readOpenIssues(db, user, shift)
  return {
    takenAt: isoTime(now),
    scope,
    shift: toShift(shift),
    previous: calendar.shiftAt(shift.from - 1),
    next: shift.to > now ? null : calendar.shiftAt(shift.to),
    totals: {
      ...(byLine.length > 0 ? totals : noOutput),
      openIssues: issues.total,
    },
    byLine,
    stops: await readStops(db, period, now),
    bladderChanges: await readBladderChanges(db, period),
    bladdersDue: await readDueAfter(db, shift, current, now),
    openIssues: issues.items,
  }
}
