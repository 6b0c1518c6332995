import { Button, Group, Text } from '@mantine/core'
import { t } from '../services/words.js'

// Steps through the pages of a `useTable`, if it has more than one.
export default function Pager({
  table: { pageNumber, goBack, goOn },
  ...group
}) {
  if (!goBack && !goOn) return null
  return (
    <Group justify="flex-end" gap="sm" {...group}>
      <Text c="dimmed" size="sm">
        {t('table.page', { number: pageNumber })}
      </Text>
      <Button variant="default" disabled={!goBack} onClick={goBack}>
        {t('table.previous')}
      </Button>
      <Button variant="default" disabled={!goOn} onClick={goOn}>
        {t('table.next')}
      </Button>
    </Group>
  )
}
