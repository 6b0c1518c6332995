import { useState } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'
import Svg from 'react-native-svg'
import Card from '../../../components/Card'
import Section from '../../../components/Section'
import { t } from '../../../contexts/language'
import { scopeLabel } from '../filters/labels'
import Axes from './Axes'
import Readout from './Readout'
import ValueTag from './ValueTag'
import geometry from './geometry'

// The plots share what the rest of the dashboard leaves of the screen. A small phone scrolls.
const BESIDE_CHARTS = 590
const PHONE_HEIGHT = 840

// The frame of a chart: its axes, the summary for a screen reader, and the
// figures of the bar that was touched. `draw(plot, chosen)` gives the marks.
export default function ChartCard({
  title,
  aside,
  overall,
  data,
  bars,
  valueOf,
  valueText,
  leastTop,
  heightShare,
  draw,
}) {
  const screenHeight = Math.max(useWindowDimensions().height, PHONE_HEIGHT)
  const height = Math.round((screenHeight - BESIDE_CHARTS) * heightShare)
  const [width, setWidth] = useState(0)
  const [chosenKey, setChosenKey] = useState(null)
  const chosen = bars.find(({ key }) => key === chosenKey)
  const ranked = [...bars].sort((left, right) => valueOf(left) - valueOf(right))
  const plot = geometry({
    width,
    height,
    highest: Math.max(valueOf(ranked.at(-1)), leastTop),
    tickText: valueText,
    dateLabels: data.groups.map(({ label }) => label),
    slotCount: data.slotCount,
  })

  function chooseNearest({ nativeEvent: { locationX } }) {
    const distance = (bar) => Math.abs(plot.xOf(bar) - locationX)
    const [nearest] = [...bars].sort((a, b) => distance(a) - distance(b))
    setChosenKey(nearest === chosen ? null : nearest.key)
  }

  const describe = (bar) => `${valueText(valueOf(bar))} (${scopeLabel(bar)})`
  const summary = t('dashboard.charts.summary', {
    title,
    overall,
    highest: describe(ranked.at(-1)),
    lowest: describe(ranked[0]),
  })
  return (
    <Card>
      <Section title={title} aside={aside} style={styles.section}>
        <View
          accessible
          role="img"
          aria-label={summary}
          style={[styles.plot, { height }]}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderRelease={chooseNearest}>
          {width > 0 && (
            <Svg width={width} height={height}>
              <Axes plot={plot} width={width} />
              {draw(plot, chosen)}
              {chosen && (
                <ValueTag
                  text={valueText(valueOf(chosen))}
                  x={plot.xOf(chosen)}
                  plotWidth={width}
                />
              )}
            </Svg>
          )}
        </View>
      </Section>
      {chosen && <Readout bars={bars} bar={chosen} onChoose={setChosenKey} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  section: { gap: 2 },
  // A touch is measured from the plot's edge, not from the mark under it.
  plot: { pointerEvents: 'box-only' },
})
