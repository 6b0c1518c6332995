import { View } from 'react-native'
import { curesLeft, wearPercent } from '#rules/bladders.js'
import { reasonText } from '#rules/presses.js'
import Card from '../../components/Card'
import LoadState from '../../components/LoadState'
import Section from '../../components/Section'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, wearColors } from '../../styles/theme'
import { formatMoment } from '../../utils/format'
import BladderFigures from '../presses/BladderFigures'
import WearBadge from '../presses/WearBadge'
import BladderHistory from './BladderHistory'

const stateLooks = {
  stock: { icon: 'cube', color: colors.info },
  installed: { icon: 'checkmark-circle', color: colors.good },
  scrapped: { icon: 'trash', color: colors.muted },
}

export default function BladderOverview({ bladder, history }) {
  const isScrapped = bladder.state === 'scrapped'
  const state = bladder.pressCode
    ? t('bladder.installedIn', { press: bladder.pressCode })
    : t(`bladderStates.${bladder.state}`)

  return (
    <View style={layout.overview}>
      <Card
        stripe={isScrapped ? colors.muted : wearColors[bladder.wear]}
        style={layout.stack}>
        <Status variant="code" label={state} {...stateLooks[bladder.state]} />
        <BladderFigures bladder={bladder} />
        {isScrapped ? (
          <View>
            <Text>
              {reasonText(t, bladder.scrapReasonCode, bladder.scrapReason) ||
                t('bladder.noScrapReason')}
            </Text>
            <Text variant="caption">
              {t('bladder.scrappedAt', {
                time: formatMoment(bladder.scrappedAt),
                percent: wearPercent(bladder),
              })}
            </Text>
          </View>
        ) : (
          <View style={layout.spread}>
            <Text>{t('presses.curesLeft', { count: curesLeft(bladder) })}</Text>
            <WearBadge bladder={bladder} />
          </View>
        )}
      </Card>
      <Section title={t('bladder.history')}>
        {history.data ? (
          <BladderHistory {...history.data} />
        ) : (
          <LoadState query={history} />
        )}
      </Section>
      <Section title={t('bladder.issues')} />
    </View>
  )
}
