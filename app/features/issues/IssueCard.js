import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { View } from 'react-native'
import { unresolvedStatuses } from '#rules/issues.js'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { useUser } from '../../contexts/session'
import { colors, layout } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import { issueStatusLook, issueTitle, severityLook, unsentLook } from './looks'

function IssueCard({ issue }) {
  const navigation = useNavigation()
  const isOwn = useUser().id === issue.reporterId
  const { id, outboxItem } = issue
  const severity = severityLook(issue.severity)
  const origin = [!isOwn && issue.reporterName, formatMoment(issue.capturedAt)]
  return (
    <Card
      style={layout.grow}
      stripe={
        unresolvedStatuses.includes(issue.status)
          ? severity.color
          : colors.divider
      }
      onPress={() =>
        outboxItem
          ? navigation.navigate('Outbox')
          : navigation.navigate('Issue', { id })
      }>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {issueTitle(issue)}
        </Text>
        {issue.photoUrls?.length > 0 && (
          <Icon name="camera" size={18} color={colors.muted} />
        )}
        <Badge {...severity} />
      </View>
      <Text numberOfLines={2}>{issue.description}</Text>
      <View style={layout.cardFoot}>
        <Status
          {...(outboxItem
            ? unsentLook(outboxItem)
            : issueStatusLook(issue.status))}
        />
        <Text variant="caption" style={layout.shrink}>
          {origin.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  )
}

export default memo(IssueCard)
