import { Card, Group, Stack, Text } from '@mantine/core'
import Heading from './Heading.jsx'

export default function SectionCard({ title, help, aside, children }) {
  return (
    <Card>
      <Stack gap="sm">
        <Group justify="space-between">
          <Heading>{title}</Heading>
          {aside}
        </Group>
        {help && (
          <Text c="dimmed" size="sm">
            {help}
          </Text>
        )}
        {children}
      </Stack>
    </Card>
  )
}
