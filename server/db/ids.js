import { randomUUID } from 'node:crypto'
import { parse, v7 } from 'uuid'

let made = 0

// Ids that rise with time keep an index's new entries on one page. Their random
// part comes from randomUUID, which draws for many ids at once.
export const newId = () => v7({ seq: made++, random: parse(randomUUID()) })
