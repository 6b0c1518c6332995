import { View } from 'react-native'
import Text from '../../components/Text'
import { layout } from '../../styles/theme'
import WearMeter from './WearMeter'
import { cureFigures } from './looks'

export default function BladderFigures({ bladder }) {
  return (
    <>
      <View style={layout.spread}>
        <Text
          variant="strong"
          style={layout.shrink}>{`${bladder.code} · ${bladder.size}`}</Text>
        <Text variant="caption">{cureFigures(bladder)}</Text>
      </View>
      <WearMeter bladder={bladder} />
    </>
  )
}
