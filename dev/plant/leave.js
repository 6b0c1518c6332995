import dayjs from 'dayjs'
import { HOUR } from '#rules/time.js'
import { newId } from '#server/db/ids.js'
import { markMessageRead } from '#server/leave/markMessageRead.js'
import { sendMessage } from '#server/leave/sendMessage.js'

// `days` counts from today to the first and the last day away.
const messages = [
  {
    from: 'employee',
    hoursAgo: 290,
    days: [-9, -9],
    readBy: 'supervisor',
    text: 'Dentist in the morning, and I will not be fit to work after it.',
  },
  {
    from: 'supervisor',
    hoursAgo: 120,
    days: [24, 28],
    readBy: 'manager',
    text: 'Annual leave, as we agreed. The handover notes will be on your desk.',
  },
  {
    from: 'technician',
    hoursAgo: 52,
    days: [12, 13],
    readBy: 'supervisor',
    text: 'Steam safety course at the training centre.',
  },
  {
    from: 'employee',
    hoursAgo: 3,
    days: [4, 6],
    text: 'My sister is getting married. I have swapped my night shift with line B.',
  },
]

export const seedLeave = ({ db, users, now }) =>
  db.write(async (trx) => {
    for (const { from, hoursAgo, days, readBy, text } of messages) {
      const [fromDate, toDate] = days.map((count) =>
        dayjs(now).add(count, 'day').format('YYYY-MM-DD')
      )
      const input = { clientId: newId(), fromDate, toDate, text }
      const at = now - hoursAgo * HOUR
      const { record } = await sendMessage(trx, users[from], input, at)
      if (readBy)
        await markMessageRead(trx, users[readBy], record.id, at + HOUR)
    }
  })
