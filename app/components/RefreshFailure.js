import { t } from '../contexts/language'
import { errorText } from '../utils/errorText'
import { formatMoment } from '../utils/format'
import Notice from './Notice'

export const hasRefreshFailed = (query, since = query.dataUpdatedAt) =>
  Boolean(since && query.error?.status)

// For a List that stands under a record, so that one notice speaks for both.
export const withFailureOf = (record, list) =>
  hasRefreshFailed(record)
    ? { ...list, error: record.error, dataUpdatedAt: record.dataUpdatedAt }
    : list

// Old figures must not pass for new ones when the server answers with a fault.
// `since` is when they were read, if not by `query`.
export default function RefreshFailure({ query, since = query.dataUpdatedAt }) {
  if (!hasRefreshFailed(query, since)) return null
  return (
    <Notice
      kind="warning"
      title={t('sync.outdated', { time: formatMoment(since) })}
      message={errorText(query.error)}
    />
  )
}
