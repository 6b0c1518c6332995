import { Group, Paper, Text } from '@mantine/core'
import {
  IconAlertCircle,
  IconAlertTriangle,
  IconCircleCheck,
  IconInfoCircle,
} from '@tabler/icons-react'
import { colors } from '#rules/theme.js'

const looks = {
  error: [IconAlertCircle, colors.danger],
  warning: [IconAlertTriangle, colors.amber],
  info: [IconInfoCircle, colors.info],
  success: [IconCircleCheck, colors.good],
}

export default function Notice({ kind = 'error', children }) {
  if (!children) return null
  const [Icon, color] = looks[kind]
  return (
    <Paper
      role="alert"
      p="sm"
      bg={colors.raised}
      style={{ borderLeft: `6px solid ${color}` }}>
      <Group gap="xs" wrap="nowrap">
        <Icon aria-hidden size={22} color={color} style={{ flexShrink: 0 }} />
        <Text component="div" size="sm">
          {children}
        </Text>
      </Group>
    </Paper>
  )
}
