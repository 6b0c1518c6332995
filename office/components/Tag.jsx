import { Badge } from '@mantine/core'
import { colors } from '#rules/theme.js'

export default function Tag({ color, children }) {
  return (
    <Badge
      bg={color}
      c={colors.ink}
      radius="sm"
      tt="none"
      fz="xs"
      fw={600}
      miw="max-content">
      {children}
    </Badge>
  )
}
