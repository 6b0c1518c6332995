import { Circle, Line, Path } from 'react-native-svg'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { colors } from '../../../styles/theme'
import { percentText } from '../figureText'
import ChartCard from './ChartCard'

// The line breaks where data is missing. A point with no neighbour is a dot.
function Trace({ bars, slotCount, plot, chosen }) {
  const placeOf = (bar) => bar.group * slotCount + bar.slot
  const places = new Set(bars.map(placeOf))
  const hasNeighbour = (bar, side) => places.has(placeOf(bar) + side)
  const yOf = (bar) => plot.yOf(bar.defectPercent)
  const strokes = bars.map(
    (bar) => `${hasNeighbour(bar, -1) ? 'L' : 'M'}${plot.xOf(bar)} ${yOf(bar)}`
  )
  const dots = bars.filter(
    (bar) => bar === chosen || !(hasNeighbour(bar, -1) || hasNeighbour(bar, 1))
  )
  const x = chosen && plot.xOf(chosen)
  return (
    <>
      {chosen && (
        <Line
          x1={x}
          x2={x}
          y1={plot.top}
          y2={plot.base}
          stroke={colors.outline}
        />
      )}
      <Path
        d={strokes.join('')}
        fill="none"
        stroke={colors.actionText}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      {dots.map((bar) => (
        <Circle
          key={bar.key}
          cx={plot.xOf(bar)}
          cy={yOf(bar)}
          r={bar === chosen ? 4.5 : 3}
          fill={bar === chosen ? colors.text : colors.actionText}
        />
      ))}
    </>
  )
}

export default function DefectChart({ data, overall }) {
  const bars = data.bars.filter(({ defectPercent }) => defectPercent != null)
  if (bars.length === 0) return null
  return (
    <ChartCard
      title={t('reports.columns.defectPercent')}
      aside={<Text variant="strong">{percentText(overall)}</Text>}
      overall={percentText(overall)}
      data={data}
      bars={bars}
      valueOf={(bar) => bar.defectPercent}
      valueText={percentText}
      leastTop={1}
      heightShare={0.42}
      draw={(plot, chosen) => (
        <Trace
          bars={bars}
          slotCount={data.slotCount}
          plot={plot}
          chosen={chosen}
        />
      )}
    />
  )
}
