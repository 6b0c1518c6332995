import { Group, Stack, Text, Title } from '@mantine/core'
import { useDocumentTitle } from '@mantine/hooks'

export default function Page({ title, intro, actions, children }) {
  useDocumentTitle(`${title} · Treadshift`)
  return (
    <Stack gap="lg" maw={1200} mx="auto">
      <Group justify="space-between" align="flex-start">
        <Stack gap={4} flex={1} miw={240}>
          <Title order={1} size={28}>
            {title}
          </Title>
          <Text c="dimmed" size="sm">
            {intro}
          </Text>
        </Stack>
        <Group gap="sm">{actions}</Group>
      </Group>
      {children}
    </Stack>
  )
}
