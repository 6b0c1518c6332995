import { Group, Stack, Text, Title } from '@mantine/core'
import { useDocumentTitle } from '@mantine/hooks'

// The keyboard starts each page at its title, and so need not cross the menu.
const takeFocus = (heading) => heading?.focus()

export default function Page({ title, intro, actions, children }) {
  useDocumentTitle(`${title} · Treadshift`)
  return (
    <Stack gap="lg" maw={1200} mx="auto">
      <Group justify="space-between" align="flex-start">
        <Stack gap={4} flex={1} miw={240}>
          <Title
            order={1}
            size={28}
            ref={takeFocus}
            tabIndex={-1}
            style={{ outline: 'none', scrollMarginTop: 100 }}>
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
