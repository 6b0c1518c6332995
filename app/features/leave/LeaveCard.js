import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'
import Card from '../../components/Card'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { colors, layout } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import { datesText, daysText, messageLook } from './looks'

function LeaveCard({ message, isReceived }) {
  const navigation = useNavigation()
  const look = messageLook(message, isReceived)
  const { id } = message
  return (
    <Card
      style={layout.grow}
      stripe={message.readAt ? colors.divider : look.color}
      onPress={() =>
        id
          ? navigation.navigate('LeaveMessage', { id })
          : navigation.navigate('Outbox')
      }>
      {isReceived && <Text variant="code">{message.senderName}</Text>}
      <View style={layout.spread}>
        <Text variant="strong" style={layout.fill}>
          {datesText(message)}
        </Text>
        <Text variant="caption">{daysText(message)}</Text>
      </View>
      <Text numberOfLines={2} color={colors.muted}>
        {message.text}
      </Text>
      <View style={layout.cardFoot}>
        <Status {...look} />
        <Text variant="caption">{formatMoment(message.createdAt)}</Text>
      </View>
    </Card>
  )
}

export default memo(LeaveCard)
