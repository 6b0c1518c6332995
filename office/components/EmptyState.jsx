import { Button, Stack, Text } from '@mantine/core'
import { IconInbox, IconSearchOff } from '@tabler/icons-react'
import { Link } from 'react-router'
import { colors } from '#rules/theme.js'
import { t } from '../services/words.js'

// Stands in for a list with no rows. `importKind` offers the import that would fill it.
export default function EmptyState({ isNarrowed, text, importKind }) {
  const Icon = isNarrowed ? IconSearchOff : IconInbox
  return (
    <Stack role="status" align="center" gap="sm" p={48}>
      <Icon aria-hidden size={40} stroke={1.3} color={colors.muted} />
      <Text c="dimmed" ta="center">
        {isNarrowed ? t('table.noMatch') : text}
      </Text>
      {importKind && !isNarrowed && (
        <Button
          variant="default"
          component={Link}
          to={`/imports?kind=${importKind}`}>
          {t('home.ways.import')}
        </Button>
      )}
    </Stack>
  )
}
