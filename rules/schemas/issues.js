import * as z from 'zod'
import {
  MAX_PHOTOS,
  issueCategories,
  issueStatuses,
  severities,
} from '../issues.js'
import { id, line, text, time, timeInput } from './fields.js'

export const photoUrl = line(200)

export const newIssueInput = z.object({
  clientId: id,
  category: z.enum(issueCategories),
  pressId: id.nullish(),
  bladderId: id.nullish(),
  severity: z.enum(severities),
  description: text(10, 1000),
  photoUrls: z.array(photoUrl).max(MAX_PHOTOS).nullish(),
  capturedAt: timeInput.nullish(),
})

export const issueStepInput = z.object({ note: text(0, 1000).nullish() })

export const issueSchema = z.object({
  id,
  clientId: id,
  reporterId: id,
  reporterName: z.string(),
  category: z.enum(issueCategories),
  pressId: id.nullable(),
  pressCode: z.string().nullable(),
  bladderId: id.nullable(),
  bladderCode: z.string().nullable(),
  severity: z.enum(severities),
  description: z.string(),
  photoUrls: z.array(z.string()),
  status: z.enum(issueStatuses),
  resolutionNote: z.string().nullable(),
  capturedAt: time.describe('When its author wrote it.'),
  createdAt: time.describe('When it reached the server.'),
  updatedAt: time,
})

// An issue after `issueAsSeenBy`: only these four fields are sure to be there.
export const seenIssueSchema = issueSchema
  .partial()
  .required({ category: true, severity: true, status: true, capturedAt: true })

export const issueDetailSchema = issueSchema.extend({
  timeline: z.array(
    z.object({
      status: z.enum(issueStatuses),
      note: z.string().nullable(),
      userId: id,
      userName: z.string(),
      at: time,
    })
  ),
})
