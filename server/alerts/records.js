import { memoize } from 'es-toolkit'
import { sql } from 'kysely'
import { LRUCache } from 'lru-cache'
import {
  UNREAD_COUNT_LIMIT,
  alertText,
  alertTypesHiddenFrom,
  isSilenced,
  typesOfTopic,
} from '#rules/alerts.js'
import { isoTime } from '#rules/time.js'
import { wordsIn } from '#rules/words.js'
import { matching } from '../db/filters.js'
import { decodeCursor, encodeCursor } from '../db/paging.js'
import { prepared } from '../db/prepared.js'
import { settingsOf } from './alertSettings.js'
import { withHandling } from './handling.js'

const NO_LIMIT = Number.MAX_SAFE_INTEGER

// Worded when it is read, so that it follows its reader's language. Many readers share one wording.
const wordings = new LRUCache({
  max: 1000,
  memoMethod(_key, _stale, { context: { row, language } }) {
    const params = JSON.parse(row.params)
    const alert = { type: row.type, params }
    return { params, ...alertText(wordsIn(language), alert, language) }
  },
})

// `source` is the alerts table, or a query of it named "alerts".
export const selectAlerts = (db, source = 'alerts') =>
  db
    .selectFrom(source)
    .leftJoin('alertSettings', 'alertSettings.userId', 'alerts.userId')
    .selectAll('alerts')
    .select(['lines', 'offShiftUntil'])

// For `$call`: keeps the alerts that this role may see.
export const visibleTo = (role) => (query) => {
  const hidden = alertTypesHiddenFrom({ role })
  return hidden.length > 0 ? query.where('type', 'not in', hidden) : query
}

export function toAlert(row, language) {
  const { id, seq, userId, type, refId, read, createdAt } = row
  const { params, title, body } = wordings.memo(language + type + row.params, {
    context: { row, language },
  })
  return {
    id,
    seq,
    userId,
    type,
    refId,
    title,
    body,
    params,
    read,
    silenced: isSilenced({ type, params, createdAt }, settingsOf(row)),
    handled: null,
    createdAt: isoTime(createdAt),
  }
}

export const toHandledAlerts = (db, rows, language) =>
  withHandling(
    db,
    rows.map((row) => toAlert(row, language))
  )

export const inTypeIndex = sql`type <> 'issue_new'`

// The indexes keep read and unread alerts apart, and each type but new issues.
function partsOf({ unread, topic }) {
  const types = topic && typesOfTopic(topic)
  const apart = types && !types.includes('issue_new') ? types : [types]
  return apart.flatMap((type) =>
    (unread ? [false] : [false, true]).map((read) => ({ read, type }))
  )
}

// A page merges the head of each part.
const pageQueryFor = memoize(
  ({ role, order, unread, topic }) =>
    prepared((db, slot) => {
      const head = ({ read, type }) =>
        db
          .selectFrom(
            db
              .selectFrom('alerts')
              .selectAll()
              .$call(matching({ read, type }))
              .$call(visibleTo(role))
              .$if(typeof type === 'string', (part) => part.where(inTypeIndex))
              .where('userId', '=', slot('userId'))
              .where('seq', '>', slot('since'))
              .where('seq', '<', slot('before'))
              .orderBy('seq', order)
              .limit(slot('limit'))
              .as('part')
          )
          .selectAll()
      const rows = partsOf({ unread, topic })
        .map(head)
        .reduce((all, part) => all.unionAll(part))
      return selectAlerts(db, rows.as('alerts'))
        .orderBy('seq', order)
        .limit(slot('limit'))
    }),
  { getCacheKey: JSON.stringify }
)

export async function listAlerts(db, user, query) {
  const { limit, after, since = 0, unread, topic } = query
  const [before] = after ? decodeCursor(after, 1) : [NO_LIMIT]
  const view = { role: user.role, order: 'desc', unread, topic }
  const rows = await pageQueryFor(view)(db, {
    userId: user.id,
    since,
    before,
    limit: limit + 1,
  })
  return {
    items: await toHandledAlerts(db, rows.slice(0, limit), user.language),
    next: rows.length > limit ? encodeCursor([rows[limit - 1].seq]) : null,
  }
}

// Oldest first.
export async function alertsSince(db, user, since, limit) {
  const range = { userId: user.id, since, before: NO_LIMIT, limit }
  const rows = await pageQueryFor({ role: user.role, order: 'asc' })(db, range)
  return toHandledAlerts(db, rows, user.language)
}

const newestUnreadFor = memoize((role) =>
  prepared((db, slot) =>
    db
      .selectFrom('alerts')
      .select('seq')
      .where('userId', '=', slot('userId'))
      .where('read', '=', 0)
      .$call(visibleTo(role))
      .orderBy('seq', 'desc')
      .limit(UNREAD_COUNT_LIMIT)
  )
)

export const unreadSeqs = async (db, { id: userId, role }) =>
  (await newestUnreadFor(role)(db, { userId })).map(({ seq }) => seq)
