import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import FigureCards from '../../components/FigureCards'
import { t } from '../../contexts/language'
import { colors } from '../../styles/theme'
import { formatNumber } from '../../utils/format'
import { NO_FIGURE } from './figureText'

const note = (key, params) => t(`dashboard.notes.${key}`, params)
const gap = (key) => ({
  value: NO_FIGURE,
  note: note(key),
  color: colors.muted,
})
const tally = (key, count, warningColor) => ({
  note: note(key, { count }),
  color: count > 0 ? warningColor : colors.good,
})

const outputCard = ({ kpis, recorded, series }) => ({
  value: recorded.curesToday ? formatNumber(kpis.outputToday) : NO_FIGURE,
  note:
    series.shifts.length > 0
      ? note('inRange', { cures: formatNumber(kpis.output) })
      : note('noCures'),
  color: recorded.cures ? colors.actionText : colors.muted,
})

function pressCard({ kpis: { presses, pressesRunning, pressesDown } }) {
  if (presses === 0) return gap('noPresses')
  const value = `${formatNumber(pressesRunning)} / ${formatNumber(presses)}`
  if (pressesDown > 0)
    return { value, ...tally('down', pressesDown, colors.danger) }
  return { value, ...tally('stopped', presses - pressesRunning, colors.amber) }
}

function issueCard({ kpis: { openIssues, criticalIssues }, recorded }) {
  if (!recorded.issues) return gap('noIssues')
  return {
    value: formatNumber(openIssues),
    ...tally(
      openIssues > 0 ? 'critical' : 'allClosed',
      criticalIssues,
      colors.danger
    ),
  }
}

function stockCard({ kpis: { lowStockItems, lowSinceToday }, recorded }) {
  if (!recorded.stock) return gap('noStock')
  return {
    value: formatNumber(lowStockItems),
    note: note('newlyLow', { count: lowSinceToday }),
    color: lowStockItems > 0 ? colors.amber : colors.good,
  }
}

const cards = [
  ['outputToday', 'disc', 'Output', outputCard],
  ['pressesRunning', 'play-circle', 'StoppedPresses', pressCard],
  ['openIssues', 'warning', 'OpenIssues', issueCard],
  ['lowStockItems', 'cube', 'LowStock', stockCard],
]

function KpiCards({ dashboard }) {
  const navigation = useNavigation()
  return (
    <FigureCards
      figures={cards.map(([name, icon, route, figuresOf]) => ({
        label: t(`dashboard.kpis.${name}`),
        icon,
        onPress: () => navigation.navigate(route),
        ...figuresOf(dashboard),
      }))}
    />
  )
}

export default memo(KpiCards)
