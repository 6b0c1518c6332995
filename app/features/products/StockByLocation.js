import { StyleSheet, View } from 'react-native'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Meter from '../../components/Meter'
import Section from '../../components/Section'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import { amountText, levelColor } from './looks'

// The longest bar stops short of the end, so that it does not read as "full".
const HEADROOM = 1.1

function Level({ level: { locationName, qty, low }, product, scale }) {
  return (
    <View accessible style={styles.level}>
      <View style={styles.figures}>
        <View style={[layout.spread, styles.place]}>
          <Text style={layout.shrink}>{locationName}</Text>
          {low && (
            <Badge
              label={t('products.below', {
                amount: amountText(product.minLevel - qty, product),
              })}
            />
          )}
        </View>
        <Text variant="strong" color={levelColor(qty)}>
          {amountText(qty, product)}
        </Text>
      </View>
      <Meter
        share={qty / scale}
        mark={product.minLevel / scale}
        color={low ? colors.amber : colors.action}
      />
    </View>
  )
}

export default function StockByLocation({ product }) {
  const levels = [...product.stock].sort((a, b) => b.low - a.low)
  const most = Math.max(product.minLevel, ...levels.map(({ qty }) => qty))
  return (
    <Section title={t('products.byLocation')}>
      <Card style={styles.card}>
        {levels.map((level) => (
          <Level
            key={level.locationId}
            level={level}
            product={product}
            scale={most * HEADROOM || 1}
          />
        ))}
        {levels.length === 0 && (
          <Text color={colors.muted}>{t('products.noStock')}</Text>
        )}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  level: { gap: 6, paddingBottom: space.xs },
  figures: { flexDirection: 'row', gap: space.sm },
  place: { flex: 1, flexWrap: 'wrap', rowGap: 2 },
})
