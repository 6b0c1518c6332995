import { hash, randomBytes } from 'node:crypto'
import * as argon2 from '@node-rs/argon2'
import { once } from 'es-toolkit'

export const newSecret = () => randomBytes(32).toString('hex')

// Tokens, keys and codes are random, so a fast hash keeps them safe at rest.
export const hashSecret = (secret) => hash('sha256', secret)

// Keyboards differ in how they compose an accented letter.
export const hashPassword = (password) => argon2.hash(password.normalize())

const decoyHash = once(() => hashPassword(newSecret()))

// With no hash it takes as long, so that timing tells nobody who is registered.
export const passwordMatches = async (passwordHash, password) =>
  argon2.verify(passwordHash ?? (await decoyHash()), password.normalize())
