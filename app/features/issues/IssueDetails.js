import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { MINUTE } from '#rules/time.js'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Row from '../../components/Row'
import Section from '../../components/Section'
import Status from '../../components/Status'
import Text from '../../components/Text'
import TimelineStep from '../../components/TimelineStep'
import { t } from '../../contexts/language'
import { layout } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import IssuePhotos from './IssuePhotos'
import { issueStatusLook, severityLook } from './looks'

const NOTABLE_DELAY = 2 * MINUTE

export default function IssueDetails({ issue }) {
  const navigation = useNavigation()
  const severity = severityLook(issue.severity)
  const arrivedLate =
    Date.parse(issue.createdAt) - Date.parse(issue.capturedAt) > NOTABLE_DELAY

  function drawStep({ status, note, userName, at }, index) {
    const { label, ...look } = issueStatusLook(status)
    const isReport = status === 'open'
    return (
      <TimelineStep
        key={status}
        {...look}
        title={isReport ? t('issues.reported') : label}
        lines={[
          note,
          isReport &&
            arrivedLate &&
            t('issues.arrived', { time: formatMoment(issue.createdAt) }),
        ]}
        facts={[userName]}
        at={at}
        isLast={index === issue.timeline.length - 1}
      />
    )
  }

  return (
    <>
      <Card stripe={severity.color}>
        <View style={layout.spread}>
          <Status {...issueStatusLook(issue.status)} />
          <Badge {...severity} />
        </View>
        <Text selectable style={styles.description}>
          {issue.description}
        </Text>
      </Card>
      {(issue.pressId || issue.bladderId) && (
        <Card style={layout.rows}>
          {issue.pressId && (
            <Row
              icon="grid-outline"
              title={t('presses.named', { code: issue.pressCode })}
              onPress={() =>
                navigation.navigate('Press', { id: issue.pressId })
              }
            />
          )}
          {issue.bladderId && (
            <Row
              icon="disc-outline"
              title={t('issues.bladder', { code: issue.bladderCode })}
              onPress={() =>
                navigation.navigate('Bladder', { id: issue.bladderId })
              }
            />
          )}
        </Card>
      )}
      <IssuePhotos urls={issue.photoUrls} />
      <Section title={t('issues.timeline')}>
        <View>{issue.timeline.map(drawStep)}</View>
      </Section>
    </>
  )
}

const styles = StyleSheet.create({
  description: { fontSize: 17, lineHeight: 25 },
})
