import { totalOf } from '#rules/cures.js'
import Counters from '../../components/Counters'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'

export default function SheetTotals({ rows }) {
  const amounts = rows.map(({ amount }) => amount).filter(Boolean)
  const figures = {
    ...totalOf(amounts),
    blank: rows.filter(({ isBlank }) => isBlank).length,
  }
  const options = Object.entries(figures).map(([value, count]) => ({
    value,
    count,
    label: t(`cureSheet.figures.${value}`),
    color: value === 'blank' && count > 0 ? colors.amber : colors.text,
  }))
  return <Counters options={options} />
}
