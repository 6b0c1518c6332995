import { unresolvedStatuses } from '../issues.js'
import { SECOND } from '../time.js'
import { breakDown, meanOf, mostFirst } from './figures.js'

// From its arrival, as nobody can answer a report that is still on a phone.
const waitOf = (issue, at) =>
  at == null ? null : (at - issue.createdAt) / SECOND

function responseOf(issues) {
  const countIn = (...statuses) =>
    issues.filter(({ status }) => statuses.includes(status)).length
  return {
    reported: issues.length,
    open: countIn(...unresolvedStatuses),
    resolved: countIn('resolved'),
    rejected: countIn('rejected'),
    acknowledgeSeconds: meanOf(issues, 'acknowledgeSeconds'),
    resolveSeconds: meanOf(issues, 'resolveSeconds'),
  }
}

export function issueReport(rows) {
  const issues = rows.map((issue) => ({
    ...issue,
    acknowledgeSeconds: waitOf(issue, issue.acknowledgedAt),
    resolveSeconds: waitOf(issue, issue.resolvedAt),
  }))
  const by = (...fields) =>
    breakDown(issues, fields, responseOf).sort(mostFirst('reported'))
  return {
    totals: responseOf(issues),
    byCategory: by('category'),
    byPress: by('pressCode', 'pressId'),
  }
}
