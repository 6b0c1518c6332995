import { StyleSheet, View } from 'react-native'
import { G, Rect } from 'react-native-svg'
import { totalOf } from '#rules/reports/figures.js'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { colors, layout, space } from '../../../styles/theme'
import { formatNumber } from '../../../utils/format'
import ChartCard from './ChartCard'

const shiftColors = [colors.action, colors.heading, colors.info, colors.planned]
const colorOf = (shift) => shiftColors[shift - 1]

const Legend = ({ shifts, step }) => (
  <View aria-hidden style={layout.row}>
    {step !== 'shift' && (
      <Text variant="caption">{t('dashboard.filters.shifts')}</Text>
    )}
    {shifts.map((shift) => (
      <View key={shift} style={[layout.row, styles.entry]}>
        <View style={[styles.swatch, { backgroundColor: colorOf(shift) }]} />
        <Text variant="caption">{shift}</Text>
      </View>
    ))}
  </View>
)

const Bar = ({ bar, plot, isDimmed }) => (
  <G opacity={isDimmed ? 0.35 : 1}>
    {bar.parts.map(({ shift, cures }, index) => (
      <Rect
        key={shift}
        x={plot.xOf(bar) - plot.barWidth / 2}
        y={plot.yOf(totalOf(bar.parts.slice(0, index + 1), 'cures'))}
        width={plot.barWidth}
        height={plot.base - plot.yOf(cures)}
        rx={1.5}
        fill={colorOf(shift)}
      />
    ))}
  </G>
)

export default function CuresChart({ data, total }) {
  return (
    <ChartCard
      title={t(`dashboard.charts.cures.${data.step}`)}
      aside={<Legend shifts={data.shifts} step={data.step} />}
      overall={formatNumber(total)}
      data={data}
      bars={data.bars}
      valueOf={(bar) => bar.cures}
      valueText={formatNumber}
      leastTop={4}
      heightShare={0.58}
      draw={(plot, chosen) =>
        data.bars.map((bar) => (
          <Bar
            key={bar.key}
            bar={bar}
            plot={plot}
            isDimmed={chosen && chosen !== bar}
          />
        ))
      }
    />
  )
}

const styles = StyleSheet.create({
  entry: { gap: space.xs },
  swatch: { width: 9, height: 9, borderRadius: 2 },
})
