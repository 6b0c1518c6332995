import { Rect, Text } from 'react-native-svg'
import { colors, fonts } from '../../../styles/theme'
import { widthOf } from './geometry'

// The touched value, on the plot itself: a small phone may not show what is under it.
export default function ValueTag({ text, x, plotWidth }) {
  const width = widthOf([text]) + 18
  const middle = Math.min(x, plotWidth - width / 2)
  return (
    <>
      <Rect
        x={middle - width / 2}
        width={width}
        height={19}
        rx={5}
        fill={colors.text}
      />
      <Text
        x={middle}
        y={14}
        textAnchor="middle"
        fill={colors.ink}
        fontFamily={fonts.bold}
        fontSize={12}>
        {text}
      </Text>
    </>
  )
}
