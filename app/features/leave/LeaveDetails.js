import { View } from 'react-native'
import Card from '../../components/Card'
import Row from '../../components/Row'
import Section from '../../components/Section'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import { formatDate, formatMoment } from '../../utils/format'
import { datesText, daysText, messageLook } from './looks'

const weekdaysText = ({ fromDate, toDate }) =>
  [...new Set([fromDate, toDate])]
    .map((date) => formatDate(date, 'dddd'))
    .join(' – ')

export default function LeaveDetails({ message, isReceived }) {
  return (
    <>
      <View>
        <Text variant="title">{message.senderName}</Text>
        <Text variant="caption">
          {`${t('leave.to', { name: message.supervisorName })} · ${formatMoment(message.createdAt)}`}
        </Text>
      </View>
      <Card stripe={colors.info}>
        <Row
          icon="calendar"
          iconColor={colors.info}
          title={datesText(message)}
          caption={`${daysText(message)} · ${weekdaysText(message)}`}
        />
      </Card>
      <Section title={t('leave.message')}>
        <Card style={layout.stack}>
          <Text selectable>{message.text}</Text>
          <View style={layout.cardFoot}>
            <Status {...messageLook(message, isReceived)} />
            {message.readAt && (
              <Text variant="caption">{formatMoment(message.readAt)}</Text>
            )}
          </View>
        </Card>
      </Section>
    </>
  )
}
