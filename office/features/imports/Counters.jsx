import { Paper, SimpleGrid, Text } from '@mantine/core'
import { colors, radii } from '#rules/theme.js'
import { formatNumber } from '../../services/format.js'
import { t } from '../../services/words.js'

const counterColors = {
  created: colors.good,
  updated: colors.amber,
  unchanged: colors.muted,
}

// `stage` is "preview" or "done", and words the counts.
export default function Counters({ counts, stage }) {
  return (
    <SimpleGrid cols={3} w="100%">
      {Object.entries(counterColors).map(([name, color]) => (
        <Paper
          key={name}
          role="group"
          aria-label={t(`imports.${stage}.${name}`)}
          bg={colors.raised}
          radius={radii.card}
          p="xs"
          ta="center">
          <Text
            fz={26}
            lh={1.2}
            fw={600}
            c={counts[name] ? color : colors.muted}>
            {formatNumber(counts[name])}
          </Text>
          <Text size="sm" c="dimmed">
            {t(`imports.${stage}.${name}`)}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  )
}
