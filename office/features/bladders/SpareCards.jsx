import { LOW_SPARE_DAYS } from '#rules/forecast.js'
import { colors } from '#rules/theme.js'
import FigureCards from '../../components/FigureCards.jsx'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import useSpares from './useSpares.js'

const cardOf = ({ size, spares, usedPerDay, daysLeft, low }) => ({
  title: size,
  figure: t('bladders.spares', { count: spares }),
  note:
    daysLeft === null
      ? t('bladders.useUnknown')
      : t('bladders.lasts', { count: daysLeft, usedPerDay }),
  color: low ? colors.amber : colors.action,
  mark: low && (
    <Tag color={colors.amber}>
      {spares > 0
        ? t('bladders.low', { days: LOW_SPARE_DAYS })
        : t('bladders.noneLeft')}
    </Tag>
  ),
})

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
