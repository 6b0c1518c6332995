import { Text } from '@mantine/core'
import { IconAlertTriangle } from '@tabler/icons-react'
import { colors } from '#rules/theme.js'
import FigureCards from '../../components/FigureCards.jsx'
import { t } from '../../services/words.js'
import useSpares from './useSpares.js'

function outlookOf({ spares, daysLeft, low }) {
  if (!low) return daysLeft !== null && t('bladders.lasts', { count: daysLeft })
  return spares > 0
    ? t('bladders.low', { count: daysLeft })
    : t('bladders.noneLeft')
}

function cardOf(supply) {
  const { size, spares, usedPerDay, daysLeft, low } = supply
  return {
    title: size,
    figure: t('bladders.spares', { count: spares }),
    note: (
      <>
        <Text span inherit display="block" c={low ? colors.amber : undefined}>
          {outlookOf(supply)}
        </Text>
        {t(daysLeft === null ? 'bladders.useUnknown' : 'bladders.use', {
          usedPerDay,
        })}
      </>
    ),
    color: low ? colors.amber : colors.action,
    mark: low && (
      <IconAlertTriangle aria-hidden size={18} color={colors.amber} />
    ),
  }
}

export default function SpareCards({ heading }) {
  const sizes = useSpares()
  if (sizes.length === 0) return null
  return (
    <>
      {heading}
      <FigureCards
        label={t('bladders.sparesBySize')}
        cards={sizes.map(cardOf)}
      />
    </>
  )
}
