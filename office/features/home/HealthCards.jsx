import {
  IconAlertTriangle,
  IconCircleCheck,
  IconCircleDashed,
} from '@tabler/icons-react'
import dayjs from 'dayjs'
import relativeTime from 'dayjs/plugin/relativeTime'
import { colors } from '#rules/theme.js'
import { DAY, MINUTE } from '#rules/time.js'
import FigureCards from '../../components/FigureCards.jsx'
import { t } from '../../services/words.js'
import { formatNumber, formatTime } from '../../utils/format.js'

dayjs.extend(relativeTime)

const fine = { Icon: IconCircleCheck, color: colors.good }
const worrying = { Icon: IconAlertTriangle, color: colors.amber }
const unused = { Icon: IconCircleDashed, color: colors.muted }

// A little over a day, so that something done daily is never late by minutes.
const QUIET_TOO_LONG = 1.25 * DAY

function lastSeen(at, neverHelp) {
  if (!at) return { ...unused, figure: t('home.never'), note: t(neverHelp) }
  const age = Date.now() - Date.parse(at)
  const look = age > QUIET_TOO_LONG ? worrying : fine
  return {
    ...look,
    figure: age < MINUTE ? t('home.justNow') : dayjs(at).fromNow(),
    note: formatTime(at),
  }
}

function mailHealth({ isSet, retrying, givenUp }) {
  if (!isSet)
    return { ...worrying, figure: t('home.noMail'), note: t('home.noMailHelp') }
  const count = retrying + givenUp
  return count > 0
    ? {
        ...worrying,
        figure: t('home.unsent', { count }),
        note: t('home.unsentHelp'),
      }
    : { ...fine, figure: t('home.noFailures'), note: t('home.noFailuresHelp') }
}

function backupHealth({ backsUpDaily, lastBackup }) {
  if (!backsUpDaily)
    return {
      ...worrying,
      figure: t('home.backupOff'),
      note: t('home.backupOffHelp'),
    }
  const health = lastSeen(lastBackup?.at, 'home.noBackupHelp')
  const size =
    lastBackup && `${formatNumber(Math.ceil(lastBackup.bytes / 1e5) / 10)} MB`
  return size ? { ...health, note: `${health.note} · ${size}` } : health
}

export default function HealthCards({ overview }) {
  const cards = {
    cure: lastSeen(overview.lastCureAt, 'home.noCureHelp'),
    movement: lastSeen(overview.lastMovementAt, 'home.noMovementHelp'),
    mail: mailHealth(overview.mail),
    backup: backupHealth(overview),
  }
  return (
    <FigureCards
      label={t('home.health')}
      cards={Object.entries(cards).map(([name, { Icon, ...card }]) => ({
        ...card,
        title: t(`home.cards.${name}`),
        mark: <Icon aria-hidden size={18} color={card.color} />,
      }))}
    />
  )
}
