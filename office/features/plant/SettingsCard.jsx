import { Card, Stack, Text, Title } from '@mantine/core'
import { colors } from '#rules/theme.js'

export default function SettingsCard({ title, help, children }) {
  return (
    <Card padding="lg">
      <Stack gap="sm">
        <Title order={2} size={18} c={colors.heading}>
          {title}
        </Title>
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
