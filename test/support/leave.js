import { randomUUID } from 'node:crypto'

export const aLeaveMessage = (fields) => ({
  clientId: randomUUID(),
  fromDate: '2031-02-01',
  toDate: '2031-02-03',
  text: 'Moving house.',
  ...fields,
})
