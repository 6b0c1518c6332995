import { Group } from '@mantine/core'
import { colors } from '#rules/theme.js'

// Stays in view at the foot of a long step.
export default function StepButtons({ children }) {
  return (
    <Group
      gap="sm"
      pos="sticky"
      bottom={0}
      bg={colors.card}
      py="md"
      my={-16}
      style={{ zIndex: 4 }}>
      {children}
    </Group>
  )
}
