import { StyleSheet } from 'react-native'
import { scrapReasons } from '#rules/bladders.js'
import Card from '../../components/Card'
import Choices from '../../components/Choices'
import Section from '../../components/Section'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, wearColors } from '../../styles/theme'
import BladderFigures from './BladderFigures'
import ReasonFields from './ReasonFields'

export default function OutgoingBladder({ bladder, form }) {
  const options = [
    { value: null, label: t('pressEdit.keep') },
    { value: 'stock', label: t('pressEdit.toStock'), color: colors.info },
    { value: 'scrapped', label: t('pressEdit.scrap'), color: colors.danger },
  ]

  function choose(bladderOut) {
    const isWornOut = bladderOut === 'scrapped' && bladder.wear === 'over'
    form.set({
      bladderOut,
      ...(!bladderOut && { bladderInId: null, incoming: null }),
      ...(isWornOut && {
        scrapReasonCode: form.values.scrapReasonCode ?? 'life_reached',
      }),
    })
    form.clearErrors()
  }

  return (
    <Section title={t('presses.bladderInPress')}>
      {bladder ? (
        <Card stripe={wearColors[bladder.wear]} style={styles.card}>
          <BladderFigures bladder={bladder} />
          <Choices
            columns={3}
            label={t('presses.bladderInPress')}
            options={options}
            {...form.field('bladderOut')}
            onChange={choose}
          />
          {form.values.bladderOut === 'scrapped' && (
            <>
              <Text variant="caption">{t('pressEdit.scrapReason')}</Text>
              <ReasonFields
                label={t('pressEdit.scrapReason')}
                codes={scrapReasons}
                columns={3}
                code={form.field('scrapReasonCode')}
                text={form.field('scrapReason')}
              />
            </>
          )}
        </Card>
      ) : (
        <Card>
          <Text color={colors.muted}>{t('presses.noBladder')}</Text>
        </Card>
      )}
    </Section>
  )
}

const styles = StyleSheet.create({ card: { gap: 10 } })
