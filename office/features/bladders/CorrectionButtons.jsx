import { Button, Divider, Group, Stack, Text } from '@mantine/core'
import { reasonText } from '#rules/presses.js'
import Heading from '../../components/Heading.jsx'
import { t } from '../../services/words.js'
import { formatTime } from '../../utils/format.js'
import { correctionsOf } from './corrections.js'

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
      <Heading order={3}>{t('bladders.countAndState')}</Heading>
      <Text c="dimmed" size="sm">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <Group gap="sm">
        {correctionsOf(bladder).map((kind) => (
          <Button key={kind} variant="default" onClick={() => onChoose(kind)}>
            {t(`bladders.corrections.${kind}.action`)}
          </Button>
        ))}
      </Group>
    </Stack>
  )
}
