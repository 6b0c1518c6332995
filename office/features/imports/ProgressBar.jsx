import { Group, Progress, Stack, Text } from '@mantine/core'
import { importPhases } from '#rules/imports.js'
import { t } from '../../services/words.js'
import { formatNumber } from '../../utils/format.js'

const phases = ['sending', ...importPhases]

// Each phase up to `lastPhase` has an equal stretch of the bar.
export default function ProgressBar({ progress, lastPhase }) {
  const { phase, done, total } = progress
  const reached = phases.indexOf(phase) + (total ? done / total : 0)
  const label = t(`imports.phases.${phase}`)
  return (
    <Stack gap="xs" w="100%" maw={520} mx="auto">
      <Group justify="space-between">
        <Text role="status" fw={600}>
          {label}
        </Text>
        {total > 0 && phase !== 'sending' && (
          <Text size="sm" c="dimmed">
            {t('imports.progress', {
              done: formatNumber(done),
              total: formatNumber(total),
            })}
          </Text>
        )}
      </Group>
      <Progress
        aria-label={label}
        size="lg"
        value={Math.round((reached * 100) / (phases.indexOf(lastPhase) + 1))}
      />
    </Stack>
  )
}
