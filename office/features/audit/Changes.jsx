import { Group, Text } from '@mantine/core'
import { languageNames } from '#rules/translator.js'
import { t } from '../../services/words.js'
import { formatFlag, formatNumber } from '../../utils/format.js'

const inMinutes = (seconds) =>
  t('audit.minutes', { minutes: formatNumber(seconds / 60) })

const wordings = {
  role: (role) => t(`roles.${role}`),
  state: (state) => t(`bladderStates.${state}`),
  language: (language) => languageNames[language],
  scopes: (scope) => t(`keys.scopes.${scope}.label`),
  mailAfterSeconds: inMinutes,
  escalateAfterSeconds: inMinutes,
}

function valueText(field, value) {
  if (value == null) return t('common.none')
  if (typeof value === 'boolean') return formatFlag(value)
  const plain = typeof value === 'number' ? formatNumber : String
  return [value]
    .flat()
    .map(wordings[field] ?? plain)
    .join(', ')
}

// That a new record is not retired goes without saying.
const isNews = ({ field, from, to }) => field !== 'retired' || from || to

export default function Changes({ action, changes }) {
  return (
    <Group maw={440} style={{ gap: '0 16px' }}>
      {changes.filter(isNews).map(({ field, from, to }) => (
        <Text key={field} size="sm" style={{ overflowWrap: 'anywhere' }}>
          <Text span inherit c="dimmed">
            {t(`fields.${field}`)}:{' '}
          </Text>
          {(action === 'changed' || from != null) &&
            `${valueText(field, from)} → `}
          {valueText(field, to)}
        </Text>
      ))}
    </Group>
  )
}
