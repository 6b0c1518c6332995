import { G, Line, Text } from 'react-native-svg'
import { colors, fonts } from '../../../styles/theme'

const lettering = {
  fill: colors.muted,
  fontFamily: fonts.regular,
  fontSize: 11,
}

export default function Axes({ plot: { left, base, ticks, dates }, width }) {
  return (
    <>
      {ticks.map(({ y, label }) => (
        <G key={y}>
          <Line x1={left} x2={width} y1={y} y2={y} stroke={colors.divider} />
          <Text {...lettering} x={left - 6} y={y + 4} textAnchor="end">
            {label}
          </Text>
        </G>
      ))}
      {dates.map(({ x, label }) => (
        <Text key={x} {...lettering} x={x} y={base + 17} textAnchor="middle">
          {label}
        </Text>
      ))}
    </>
  )
}
