import { Group, Text } from '@mantine/core'
import { colors } from '#rules/theme.js'
import { t } from '../../services/words.js'
import { kinds } from './kinds.js'

export default function KindLabel({ kind, isChosen }) {
  const { Icon } = kinds[kind]
  const ink = isChosen ? colors.ink : undefined
  return (
    <Group gap="sm" wrap="nowrap">
      <Icon
        aria-hidden
        size={22}
        color={ink ?? colors.actionText}
        style={{ flexShrink: 0 }}
      />
      <div>
        <Text size="sm" fw={600} c={ink ?? colors.text}>
          {t(`imports.kinds.${kind}`)}
        </Text>
        <Text size="xs" c={ink ?? 'dimmed'}>
          {t(`imports.about.${kind}`)}
        </Text>
      </div>
    </Group>
  )
}
