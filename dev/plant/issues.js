import { range } from 'es-toolkit'
import { MINUTE } from '#rules/time.js'
import { newId } from '#server/db/ids.js'
import { advanceIssue } from '#server/issues/advanceIssue.js'
import { reportIssue } from '#server/issues/reportIssue.js'

// category, severity, description, how it ended, the note
const pastFaults = [
  [
    'bladder',
    'high',
    'Pinhole leak in the bladder, near the lower clamp ring.',
    'resolve',
    'Bladder changed and the last six tyres held for inspection.',
  ],
  [
    'mould',
    'medium',
    'Blocked vents on the upper sidewall plate leave bare spots.',
    'resolve',
    'Vents drilled out and the mould cleaned.',
  ],
  [
    'press',
    'high',
    'Loader stops half way and drops the green tyre off centre.',
    'resolve',
    'Loader chuck realigned and its sensor replaced.',
  ],
  [
    'quality',
    'low',
    'Light flash along the parting line on every second tyre.',
    'reject',
    'Within tolerance. Checked against the limit sample.',
  ],
  [
    'press',
    'medium',
    'Lower platen runs 4 degrees under its set point.',
    'resolve',
    'Steam trap was stuck. Replaced.',
  ],
  [
    'bladder',
    'medium',
    'Crease in the bladder marks the inner liner.',
    'resolve',
    'Shaping pressure corrected and release agent renewed.',
  ],
  [
    'safety',
    'high',
    'Light curtain trips late when the press closes.',
    'resolve',
    'Receiver realigned and the stop time tested.',
  ],
]

// minutes ago, reporter, press, category, severity, description, acknowledged
const currentFaults = [
  [
    410,
    'employee',
    'P-33',
    'quality',
    'low',
    'Sidewall lettering is faint on the serial side.',
    true,
  ],
  [
    260,
    'technician',
    'P-13',
    'press',
    'medium',
    'Condensate drips from the upper platen seal.',
    true,
  ],
  [
    175,
    'technician',
    'P-47',
    'press',
    'high',
    'Loader jammed with a green tyre in the chuck.',
    true,
  ],
  [
    95,
    'employee',
    null,
    'safety',
    'medium',
    'Oil on the walkway between lines B and C.',
    false,
  ],
  [
    40,
    'technician',
    'P-14',
    'bladder',
    'high',
    'Bladder is past its limit and its surface is cracking.',
    false,
  ],
  [
    2,
    'technician',
    'P-10',
    'press',
    'critical',
    'Steam leak at the upper platen hose.',
    false,
  ],
]

export const seedIssues = ({ db, users, presses, now, days }) =>
  db.write(async (trx) => {
    const ago = (minutes) => now - minutes * MINUTE
    const codes = Object.keys(presses)

    async function report(
      minutes,
      login,
      code,
      [category, severity, description]
    ) {
      const input = {
        clientId: newId(),
        pressId: presses[code]?.id,
        category,
        severity,
        description,
      }
      return (await reportIssue(trx, users[login], input, ago(minutes))).record
    }
    const answer = ({ id }, minutes, action, note) =>
      advanceIssue(trx, users.supervisor, { id, action, note }, ago(minutes))

    for (const index of range(days * 3, 0, -1)) {
      const fault = pastFaults[index % pastFaults.length]
      const minutes = index * 470 + 200
      const login = index % 3 ? 'technician' : 'employee'
      const issue = await report(
        minutes,
        login,
        codes[(index * index + 10) % codes.length],
        fault
      )
      await answer(issue, minutes - 3 - (index % 11), 'acknowledge')
      await answer(
        issue,
        minutes - 25 - ((index * 17) % 140),
        ...fault.slice(3)
      )
    }
    await trx
      .updateTable('alerts')
      .set({ read: 1 })
      .where('createdAt', '<', ago(480))
      .execute()

    const openIssues = []
    for (const [minutes, login, code, ...fault] of currentFaults) {
      const issue = await report(minutes, login, code, fault)
      if (fault[3]) await answer(issue, minutes - 6, 'acknowledge')
      else openIssues.push(issue)
    }
    return { openIssues }
  })
