import { Group, Text } from '@mantine/core'
import { colors } from '#rules/theme.js'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import { formatNumber } from '../../utils/format.js'

export default function Amount({ qty, unit, low }) {
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {low && <Tag color={colors.amber}>{t('products.low')}</Tag>}
      <Text size="sm" c={qty < 0 ? colors.danger : undefined} miw="max-content">
        {formatNumber(qty)} {unit}
      </Text>
    </Group>
  )
}
