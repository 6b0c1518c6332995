import { Card, Group, SimpleGrid, Text } from '@mantine/core'
import {
  IconAlertTriangle,
  IconCircleCheck,
  IconCircleDashed,
} from '@tabler/icons-react'
import dayjs from 'dayjs'
import relativeTime from 'dayjs/plugin/relativeTime'
import { colors } from '#rules/theme.js'
import { DAY } from '#rules/time.js'
import { formatNumber, formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'

dayjs.extend(relativeTime)

const fine = { Icon: IconCircleCheck, color: colors.good }
const worrying = { Icon: IconAlertTriangle, color: colors.amber }
const unused = { Icon: IconCircleDashed, color: colors.muted }

// A little over a day, so that something done daily is never late by minutes.
const QUIET_TOO_LONG = 1.25 * DAY

function lastSeen(at, neverHelp) {
  if (!at) return { ...unused, figure: t('home.never'), note: t(neverHelp) }
  const look = Date.now() - Date.parse(at) > QUIET_TOO_LONG ? worrying : fine
  return {
    ...look,
    figure: dayjs(Math.min(Date.parse(at), Date.now())).fromNow(),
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
    <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }}>
      {Object.entries(cards).map(([name, { Icon, color, figure, note }]) => (
        <Card
          key={name}
          padding="md"
          style={{ borderLeft: `6px solid ${color}` }}>
          <Group justify="space-between" wrap="nowrap">
            <Text size="sm" c="dimmed">
              {t(`home.cards.${name}`)}
            </Text>
            <Icon aria-hidden size={20} color={color} />
          </Group>
          <Text fz={20} fw={600}>
            {figure}
          </Text>
          <Text size="sm" c="dimmed">
            {note}
          </Text>
        </Card>
      ))}
    </SimpleGrid>
  )
}
