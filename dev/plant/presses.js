import { range } from 'es-toolkit'
import { HOUR } from '#rules/time.js'
import { insertBladder } from '#server/bladders/saveBladder.js'
import { editPress } from '#server/presses/editPress.js'
import { insertPress } from '#server/presses/savePress.js'

export const lines = [
  {
    line: 'A',
    first: 1,
    last: 20,
    size: 'PCR-15',
    cureLimit: 450,
    minutes: 11,
  },
  {
    line: 'B',
    first: 21,
    last: 40,
    size: 'PCR-16',
    cureLimit: 420,
    minutes: 13,
  },
  {
    line: 'C',
    first: 41,
    last: 56,
    size: 'SUV-18',
    cureLimit: 400,
    minutes: 15,
  },
  {
    line: 'D',
    first: 57,
    last: 68,
    size: 'LT-16',
    cureLimit: 350,
    minutes: 20,
  },
  {
    line: 'E',
    first: 69,
    last: 80,
    size: 'TBR-22.5',
    cureLimit: 280,
    minutes: 48,
  },
]

// The presses that the browser tests rely on. All others are running.
const notable = {
  'P-10': { status: 'down', reasonCode: 'steam_leak' },
  'P-11': { status: 'bladder_change', bladder: null },
  'P-12': { bladder: { code: 'B-204', cureCount: 412 } },
  'P-13': { status: 'maintenance', statusReason: 'Platen seals, planned' },
  'P-14': { bladder: { code: 'B-163', cureCount: 449 } },
  'P-15': { status: 'idle' },
  'P-47': { status: 'down', reasonCode: 'loader_jam' },
}

const lineASpares = { 'B-231': 0, 'B-232': 0, 'B-152': 210, 'B-118': 450 }

export const seedPresses = ({ db, users, now }) =>
  db.write(async (trx) => {
    const presses = {}
    let serial = 300
    const addBladder = ({ size, cureLimit }, fields) =>
      insertBladder(trx, users.admin, {
        code: `B-${++serial}`,
        size,
        cureLimit,
        cureCount: 0,
        ...fields,
      })

    for (const spec of lines) {
      for (const number of range(spec.first, spec.last + 1)) {
        const code = `P-${String(number).padStart(2, '0')}`
        const {
          bladder = { cureCount: (number * 137) % spec.cureLimit },
          ...edit
        } = notable[code] ?? {}
        const press = await insertPress(trx, users.admin, {
          code,
          line: spec.line,
        })
        presses[code] = await editPress(trx, users.technician, press.id, {
          updatedAt: Date.parse(press.updatedAt),
          status: 'running',
          bladderInId: bladder && (await addBladder(spec, bladder)).id,
          changedAt: now - 3 * HOUR,
          ...edit,
        })
      }
      await addBladder(spec)
    }
    for (const [code, cureCount] of Object.entries(lineASpares)) {
      await addBladder(lines[0], { code, cureCount })
    }
    return { presses }
  })
