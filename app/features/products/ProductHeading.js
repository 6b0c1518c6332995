import { StyleSheet, View } from 'react-native'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import { amountText, levelColor } from './looks'

function Figure({ label, qty, unit }) {
  return (
    <Card accessible style={styles.figure}>
      <Text variant="caption">{label}</Text>
      <Text variant="figure" color={levelColor(qty)}>
        {amountText(qty, unit)}
      </Text>
    </Card>
  )
}

export default function ProductHeading({ product }) {
  const { name, code, barcode, unit, onHand, minLevel, retired } = product
  return (
    <View style={styles.heading}>
      <Text role="heading" aria-level={2} variant="title" selectable>
        {name}
      </Text>
      <View style={[layout.wrap, styles.codes]}>
        <Text color={colors.muted} selectable>
          {code}
        </Text>
        {barcode ? (
          <View style={[layout.row, layout.shrink]}>
            <Icon name="barcode-outline" size={18} color={colors.muted} />
            <Text color={colors.muted} selectable style={layout.shrink}>
              {barcode}
            </Text>
          </View>
        ) : null}
        {retired && (
          <Badge label={t('products.retired')} color={colors.muted} />
        )}
      </View>
      <View style={styles.figures}>
        <Figure label={t('products.onHand')} qty={onHand} unit={unit} />
        <Figure label={t('products.minimum')} qty={minLevel} unit={unit} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  codes: { alignItems: 'center', columnGap: space.md, rowGap: 2 },
  figures: { flexDirection: 'row', gap: 10, marginTop: space.sm },
  figure: { flex: 1, gap: 2, justifyContent: 'space-between' },
})
