import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import StopNote from './StopNote'
import WearBadge from './WearBadge'
import WearMeter from './WearMeter'
import { cureFigures, pressStatusLook } from './looks'

function PressTile({ press, onOpen }) {
  const { bladder } = press
  const status = pressStatusLook(press.status)
  return (
    <Card
      stripe={status.color}
      style={styles.tile}
      onPress={() => onOpen(press)}>
      <View style={[layout.spread, styles.wrapping]}>
        <Text variant="code" style={layout.shrink}>
          {press.code}
        </Text>
        <WearBadge bladder={bladder} />
      </View>
      <Status {...status} />
      {press.status !== 'running' && <StopNote press={press} />}
      {press.curingUnexpectedly && (
        <Status
          icon="flag"
          color={colors.amber}
          label={t('presses.stillCuring')}
        />
      )}
      <View style={[layout.spread, styles.wrapping, styles.bladder]}>
        <Text variant="caption" color={colors.text} style={layout.shrink}>
          {bladder?.code ?? t('presses.noBladder')}
        </Text>
        {bladder && <Text variant="caption">{cureFigures(bladder)}</Text>}
      </View>
      <WearMeter bladder={bladder} />
    </Card>
  )
}

export default memo(PressTile)

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.xs, paddingVertical: 10 },
  wrapping: { flexWrap: 'wrap', rowGap: 0, columnGap: space.xs },
  bladder: { marginTop: 'auto' },
})
