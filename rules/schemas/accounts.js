import * as z from 'zod'
import { keyScopes, roles } from '../permissions.js'
import { languages } from '../translator.js'
import { code, email, id, line, time } from './fields.js'
import { timeZone } from './plant.js'

export const MIN_PASSWORD_LENGTH = 8

const newPassword = z.string().min(MIN_PASSWORD_LENGTH).max(200)
const secret = z.string().min(1).max(200)

export const signInInput = z.object({ email, password: secret })
export const forgotInput = z.object({ email })
export const resetInput = z.object({ code: secret, password: newPassword })

export const passwordChangeInput = z.object({
  currentPassword: secret,
  newPassword,
})

const identity = { email, employeeNo: code, displayName: line(100) }

export const setupInput = z.object({
  ...identity,
  code: secret,
  password: newPassword,
  timeZone,
  plantName: line(100).optional(),
})

export const newUserInput = z.object({
  ...identity,
  role: z.enum(roles),
  supervisorId: id.nullish(),
  language: z.enum(languages).optional(),
  password: newPassword.optional(),
})

export const userChangeInput = newUserInput
  .extend({ active: z.boolean() })
  .partial()

export const profileChangeInput = z.object({ language: z.enum(languages) })

export const userSchema = z.object({
  id,
  authUid: z.string(),
  email: z.string(),
  employeeNo: z.string(),
  displayName: z.string(),
  role: z.enum(roles),
  supervisorId: id.nullable(),
  supervisorName: z
    .string()
    .nullable()
    .describe('Null also when the supervisor is inactive or was demoted.'),
  active: z.boolean(),
  language: z.enum(languages),
  pushEndpoint: z.string().nullable(),
  hasPassword: z.boolean(),
  mustChangePassword: z.boolean(),
})

export const sessionSchema = z.object({ token: z.string(), user: userSchema })

const scopes = z.array(z.enum(Object.keys(keyScopes)))

export const newApiKeyInput = z.object({
  name: line(100),
  scopes: scopes.min(1).max(10),
})

export const apiKeySchema = z.object({
  id,
  name: z.string(),
  scopes,
  createdAt: time,
  lastUsedAt: time.nullable(),
  revokedAt: time.nullable(),
})
