import { Group } from '@mantine/core'
import { colors } from '#rules/theme.js'

// A row of buttons that stays in view at the foot of a long form.
export default function StickyFoot(props) {
  return (
    <Group
      gap="sm"
      pos="sticky"
      bottom={0}
      bg={colors.card}
      py="md"
      my={-16}
      style={{ zIndex: 4 }}
      {...props}
    />
  )
}
