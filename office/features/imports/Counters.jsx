import { colors } from '#rules/theme.js'
import FigureCards from '../../components/FigureCards.jsx'
import { formatNumber } from '../../services/format.js'
import { t } from '../../services/words.js'

const counterColors = {
  created: colors.good,
  updated: colors.amber,
  unchanged: colors.muted,
}

// `stage` is "preview" or "done", and words the counts.
export default function Counters({ counts, stage }) {
  const cards = Object.entries(counterColors).map(([name, color]) => ({
    title: t(`imports.${stage}.${name}`),
    figure: formatNumber(counts[name]),
    color: counts[name] ? color : colors.muted,
  }))
  return <FigureCards cards={cards} bg={colors.raised} />
}
