import * as z from 'zod'
import { MAX_LEAVE_TEXT } from '../leave.js'
import { date, id, pageQuery, text, time } from './fields.js'

// A year typed as "27" arrives as 0027.
const leaveDate = date.refine((value) => value >= '2000', 'leave_too_early')

export const newLeaveInput = z
  .object({
    clientId: id,
    fromDate: leaveDate,
    toDate: leaveDate,
    text: text(1, MAX_LEAVE_TEXT),
  })
  .refine(({ fromDate, toDate }) => toDate >= fromDate, {
    error: 'leave_ends_early',
    path: ['toDate'],
  })

export const leaveQuery = pageQuery.extend({
  box: z.enum(['sent', 'received']).optional(),
})

export const leaveSchema = z.object({
  id,
  clientId: id,
  senderId: id,
  senderName: z.string(),
  supervisorId: id,
  supervisorName: z.string(),
  fromDate: date,
  toDate: date,
  text: z.string(),
  createdAt: time,
  readAt: time.nullable(),
})
