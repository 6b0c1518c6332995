import { Card, Group, SimpleGrid, Text } from '@mantine/core'
import { LOW_SPARE_DAYS } from '#rules/forecast.js'
import { colors } from '#rules/theme.js'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import useSpares from './useSpares.js'

export default function SpareCards() {
  const sizes = useSpares()
  if (sizes.length === 0) return null
  return (
    <SimpleGrid
      role="list"
      aria-label={t('bladders.sparesBySize')}
      cols={{ base: 1, xs: 2, md: 3, lg: 5 }}
      spacing="sm">
      {sizes.map(({ size, spares, usedPerDay, daysLeft, low }) => (
        <Card
          key={size}
          role="listitem"
          padding="sm"
          style={{
            borderLeft: `6px solid ${low ? colors.amber : colors.action}`,
          }}>
          <Group justify="space-between" gap={4}>
            <Text fw={600} size="sm">
              {size}
            </Text>
            {low && (
              <Tag color={colors.amber}>
                {spares > 0
                  ? t('bladders.low', { days: LOW_SPARE_DAYS })
                  : t('bladders.noneLeft')}
              </Tag>
            )}
          </Group>
          <Text fz={22} fw={600}>
            {t('bladders.spares', { count: spares })}
          </Text>
          <Text c="dimmed" size="xs">
            {daysLeft === null
              ? t('bladders.useUnknown')
              : t('bladders.lasts', { count: daysLeft, usedPerDay })}
          </Text>
        </Card>
      ))}
    </SimpleGrid>
  )
}
