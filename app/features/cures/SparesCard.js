import { View } from 'react-native'
import Card from '../../components/Card'
import Section from '../../components/Section'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'

const verdictOn = (count) =>
  count > 0
    ? {
        icon: 'warning',
        color: colors.amber,
        label: t('bladdersDue.short', { count }),
      }
    : {
        icon: 'checkmark-circle',
        color: colors.good,
        label: t('bladdersDue.enough'),
      }

export default function SparesCard({ sizes }) {
  return (
    <Section title={t('bladdersDue.spares')}>
      <Card>
        {sizes.map(({ size, needed, spares }) => (
          <View key={size} style={layout.spread}>
            <View style={layout.fill}>
              <Text variant="strong">{size}</Text>
              <Text variant="caption">
                {t('bladdersDue.need', { needed, spares })}
              </Text>
            </View>
            <Status {...verdictOn(needed - spares)} />
          </View>
        ))}
      </Card>
    </Section>
  )
}
