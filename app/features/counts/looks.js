import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { formatMoment, formatNumber, formatSigned } from '../../utils/format'
import { amountText } from '../products/looks'

const NAMED_ENTRIES = 4

const statusLooks = {
  open: { icon: 'scan', color: colors.info },
  submitted: { icon: 'hourglass', color: colors.amber },
  closed: { icon: 'checkmark-circle', color: colors.good },
  discarded: { icon: 'close-circle', color: colors.muted },
  recount: { icon: 'refresh-circle', color: colors.planned },
}

export const isRecount = ({ status, recounts }) =>
  status === 'open' && recounts > 0

export const stageOf = (session) =>
  isRecount(session) ? 'recount' : session.status

export function countStatusLook(session) {
  const name = stageOf(session)
  return { ...statusLooks[name], label: t(`counts.statuses.${name}`) }
}

// Who took the count's latest step, and when.
export function lastStepText(session) {
  const step = ['closed', 'submitted', 'opened'].find(
    (name) => session[`${name}At`]
  )
  return `${session[`${step}ByName`]} · ${formatMoment(session[`${step}At`])}`
}

export function varianceLook({ variance, variancePercent }) {
  if (variancePercent === null)
    return { color: colors.info, label: t('counts.newItem') }
  if (variance === 0) return { color: colors.good, label: t('counts.match') }
  const rounded = Number(variancePercent.toFixed(1))
  return {
    color: variance < 0 ? colors.danger : colors.amber,
    label: `${rounded ? formatSigned(rounded) : `<${formatNumber(0.1)}`}%`,
  }
}

// "12 kg (Ana Ruiz) + 3 kg (Minh Le)"
export function entriesText(line) {
  const named = line.entries
    .slice(-NAMED_ENTRIES)
    .map(({ qty, userName }) => `${amountText(qty, line)} (${userName})`)
  const cut = line.entries.length > NAMED_ENTRIES ? ['…'] : []
  return [...cut, ...named].join(' + ')
}
