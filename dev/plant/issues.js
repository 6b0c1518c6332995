import { pick, range } from 'es-toolkit'
import { MINUTE } from '#rules/time.js'
import { newId } from '#server/db/ids.js'
import { advanceIssue } from '#server/issues/advanceIssue.js'
import { reportIssue } from '#server/issues/reportIssue.js'

const pastFaults = [
  {
    category: 'bladder',
    severity: 'high',
    description: 'Pinhole leak in the bladder, near the lower clamp ring.',
    ending: {
      action: 'resolve',
      note: 'Bladder changed and the last six tyres held for inspection.',
    },
  },
  {
    category: 'mould',
    severity: 'medium',
    description: 'Blocked vents on the upper sidewall plate leave bare spots.',
    ending: {
      action: 'resolve',
      note: 'Vents drilled out and the mould cleaned.',
    },
  },
  {
    category: 'press',
    severity: 'high',
    description: 'Loader stops half way and drops the green tyre off centre.',
    ending: {
      action: 'resolve',
      note: 'Loader chuck realigned and its sensor replaced.',
    },
  },
  {
    category: 'quality',
    severity: 'low',
    description: 'Light flash along the parting line on every second tyre.',
    ending: {
      action: 'reject',
      note: 'Within tolerance. Checked against the limit sample.',
    },
  },
  {
    category: 'press',
    severity: 'medium',
    description: 'Lower platen runs 4 degrees under its set point.',
    ending: { action: 'resolve', note: 'Steam trap was stuck. Replaced.' },
  },
  {
    category: 'bladder',
    severity: 'medium',
    description: 'Crease in the bladder marks the inner liner.',
    ending: {
      action: 'resolve',
      note: 'Shaping pressure corrected and release agent renewed.',
    },
  },
  {
    category: 'safety',
    severity: 'high',
    description: 'Light curtain trips late when the press closes.',
    ending: {
      action: 'resolve',
      note: 'Receiver realigned and the stop time tested.',
    },
  },
]

const currentFaults = [
  {
    minutesAgo: 410,
    login: 'employee',
    pressCode: 'P-33',
    category: 'quality',
    severity: 'low',
    description: 'Sidewall lettering is faint on the serial side.',
    isAcknowledged: true,
  },
  {
    minutesAgo: 260,
    login: 'technician',
    pressCode: 'P-13',
    category: 'press',
    severity: 'medium',
    description: 'Condensate drips from the upper platen seal.',
    isAcknowledged: true,
  },
  {
    minutesAgo: 175,
    login: 'technician',
    pressCode: 'P-47',
    category: 'press',
    severity: 'high',
    description: 'Loader jammed with a green tyre in the chuck.',
    isAcknowledged: true,
  },
  {
    minutesAgo: 95,
    login: 'employee',
    category: 'safety',
    severity: 'medium',
    description: 'Oil on the walkway between lines B and C.',
  },
  {
    minutesAgo: 40,
    login: 'technician',
    pressCode: 'P-14',
    category: 'bladder',
    severity: 'high',
    description: 'Bladder is past its limit and its surface is cracking.',
  },
  {
    minutesAgo: 2,
    login: 'technician',
    pressCode: 'P-10',
    category: 'press',
    severity: 'critical',
    description: 'Steam leak at the upper platen hose.',
  },
]

export const seedIssues = ({ db, users, presses, now, days }) =>
  db.write(async (trx) => {
    const ago = (minutes) => now - minutes * MINUTE
    const codes = Object.keys(presses)

    async function report({ minutesAgo, login, pressCode, ...fault }) {
      const input = {
        clientId: newId(),
        pressId: presses[pressCode]?.id,
        ...pick(fault, ['category', 'severity', 'description']),
      }
      const at = ago(minutesAgo)
      return (await reportIssue(trx, users[login], input, at)).record
    }
    const answer = ({ id }, minutesAgo, step = { action: 'acknowledge' }) =>
      advanceIssue(trx, users.supervisor, { id, ...step }, ago(minutesAgo))

    for (const index of range(days * 3, 0, -1)) {
      const fault = pastFaults[index % pastFaults.length]
      const minutesAgo = index * 470 + 200
      const issue = await report({
        ...fault,
        minutesAgo,
        login: index % 3 ? 'technician' : 'employee',
        pressCode: codes[(index * index + 10) % codes.length],
      })
      await answer(issue, minutesAgo - 3 - (index % 11))
      await answer(issue, minutesAgo - 25 - ((index * 17) % 140), fault.ending)
    }
    await trx
      .updateTable('alerts')
      .set({ read: 1 })
      .where('createdAt', '<', ago(480))
      .execute()

    const openIssues = []
    for (const fault of currentFaults) {
      const issue = await report(fault)
      if (fault.isAcknowledged) await answer(issue, fault.minutesAgo - 6)
      else openIssues.push(issue)
    }
    return { openIssues }
  })
