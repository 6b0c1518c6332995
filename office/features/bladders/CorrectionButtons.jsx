import { Button, Divider, Group, Stack, Text, Title } from '@mantine/core'
import { reasonText } from '#rules/presses.js'
import { colors } from '#rules/theme.js'
import { formatTime } from '../../services/format.js'
import { t } from '../../services/words.js'

export default function CorrectionButtons({ bladder, onChoose }) {
  const { cureCount, scrappedAt, scrapReasonCode, scrapReason } = bladder
  const facts = [
    t('bladders.onRecord', { count: cureCount }),
    scrappedAt && t('bladders.scrappedAt', { time: formatTime(scrappedAt) }),
    reasonText(t, scrapReasonCode, scrapReason),
  ]
  return (
    <Stack gap="sm" mt="xl">
      <Divider />
      <Title order={3} size={16} c={colors.heading}>
        {t('bladders.putRight')}
      </Title>
      <Text c="dimmed" size="sm">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Group gap="sm">
        {(scrappedAt ? ['count', 'scrap'] : ['count']).map((kind) => (
          <Button key={kind} variant="default" onClick={() => onChoose(kind)}>
            {t(`bladders.corrections.${kind}.action`)}
          </Button>
        ))}
      </Group>
    </Stack>
  )
}
