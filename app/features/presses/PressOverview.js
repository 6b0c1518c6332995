import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { curesLeft } from '#rules/bladders.js'
import { reasonText } from '#rules/presses.js'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Notice from '../../components/Notice'
import Section from '../../components/Section'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useNow from '../../hooks/useNow'
import { colors, layout, wearColors } from '../../styles/theme'
import { formatDuration, formatMoment } from '../../utils/format'
import OpenIssuesOnPress from '../issues/OpenIssuesOnPress'
import BladderFigures from './BladderFigures'
import WearBadge from './WearBadge'
import { pressStatusLook } from './looks'

export default function PressOverview({ press }) {
  const navigation = useNavigation()
  const { bladder } = press
  const status = pressStatusLook(press.status)
  const reason = reasonText(t, press.reasonCode, press.statusReason)
  const since = {
    time: formatMoment(press.statusSince),
    duration: formatDuration(useNow() - Date.parse(press.statusSince)),
  }

  return (
    <View style={layout.overview}>
      <Card stripe={status.color}>
        <View style={layout.spread}>
          <Status variant="code" {...status} />
          <Text variant="caption">
            {press.retired
              ? t('presses.retired')
              : t('presses.line', { line: press.line })}
          </Text>
        </View>
        {reason ? <Text>{reason}</Text> : null}
        <Text variant="caption">{t('presses.since', since)}</Text>
      </Card>
      {press.curingUnexpectedly && (
        <Notice
          kind="warning"
          title={t('presses.stillCuring')}
          message={t('presses.stillCuringHelp')}
        />
      )}
      <Section title={t('presses.bladderInPress')}>
        {bladder ? (
          <Card
            stripe={wearColors[bladder.wear]}
            onPress={() => navigation.navigate('Bladder', { id: bladder.id })}>
            <BladderFigures bladder={bladder} />
            <View style={layout.row}>
              <Text style={layout.fill}>
                {t('presses.curesLeft', { count: curesLeft(bladder) })}
              </Text>
              <WearBadge bladder={bladder} />
              <Icon name="chevron-forward" color={colors.muted} />
            </View>
          </Card>
        ) : (
          <Card>
            <Text color={colors.muted}>{t('presses.noBladder')}</Text>
          </Card>
        )}
      </Section>
      <OpenIssuesOnPress pressId={press.id} title={t('issues.openOnPress')} />
      <Section title={t('presses.history')} />
    </View>
  )
}
