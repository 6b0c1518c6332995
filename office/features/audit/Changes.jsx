import { Group, Text } from '@mantine/core'
import { languageNames } from '#rules/translator.js'
import { t } from '../../services/words.js'

const wordings = {
  role: (role) => t(`roles.${role}`),
  state: (state) => t(`bladderStates.${state}`),
  language: (language) => languageNames[language],
}

function valueText(field, value) {
  if (value == null) return t('audit.none')
  if (typeof value === 'boolean') return t(value ? 'audit.yes' : 'audit.no')
  return wordings[field]?.(value) ?? [value].flat().join(', ')
}

export default function Changes({ action, changes }) {
  return (
    <Group maw={440} style={{ gap: '0 16px' }}>
      {changes.map(({ field, from, to }) => (
        <Text key={field} size="sm" style={{ overflowWrap: 'anywhere' }}>
          <Text span inherit c="dimmed">
            {t(`audit.fields.${field}`)}:{' '}
          </Text>
          {(action === 'changed' || from != null) &&
            `${valueText(field, from)} → `}
          {valueText(field, to)}
        </Text>
      ))}
    </Group>
  )
}
