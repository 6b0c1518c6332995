import { colors } from '#rules/theme.js'
import FigureCards from '../../components/FigureCards.jsx'
import { t } from '../../services/words.js'
import { formatNumber } from '../../utils/format.js'

const counterColors = {
  created: colors.good,
  updated: colors.amber,
  unchanged: colors.muted,
}

// Each count has its title under the key `titles`.
export default function Counters({ counts, titles }) {
  const cards = Object.entries(counterColors).map(([name, color]) => ({
    title: t(`${titles}.${name}`),
    figure: formatNumber(counts[name]),
    color: counts[name] ? color : colors.muted,
  }))
  return <FigureCards cards={cards} bg={colors.raised} />
}
