import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import Card from '../../../components/Card'
import Row from '../../../components/Row'
import Status from '../../../components/Status'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { layout } from '../../../styles/theme'
import { countStatusLook, lastStepText } from '../looks'
import useQueuedWrites from '../useQueuedWrites'

export default function CountCard({ session }) {
  const navigation = useNavigation()
  const unsent = useQueuedWrites(session.id).length
  const status = countStatusLook(session)
  const caption = [
    session.locationCode,
    t('counts.lines', { count: session.lineCount }),
    unsent > 0 && t('sync.waiting', { count: unsent }),
  ]
  return (
    <Card
      style={layout.grow}
      stripe={status.color}
      onPress={() =>
        navigation.navigate('Count', { id: session.id, from: 'list' })
      }>
      <Row
        title={session.locationName}
        caption={caption.filter(Boolean).join(' · ')}
      />
      <View style={layout.cardFoot}>
        <Status {...status} />
        <Text variant="caption">{lastStepText(session)}</Text>
      </View>
    </Card>
  )
}
