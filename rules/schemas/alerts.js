import * as z from 'zod'
import { alertTypes } from '../alerts.js'
import { id, time } from './fields.js'

export const alertSchema = z.object({
  id,
  userId: id,
  type: z.enum(Object.keys(alertTypes)),
  refId: id,
  title: z.string(),
  body: z.string(),
  params: z.record(z.string(), z.unknown()),
  read: z.boolean(),
  createdAt: time,
})
