import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { searchTextOf } from '#rules/text.js'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import LowPlaces from './LowPlaces'
import MarkedText from './MarkedText'
import { amountText, levelColor } from './looks'

// The barcode shows only where it is the reason for the match.
function captionOf({ code, name, barcode }, search) {
  const isOnlyInBarcode = (word) =>
    searchTextOf(barcode).includes(word) &&
    !searchTextOf(code, name).includes(word)
  return search?.words.some(isOnlyInBarcode) ? `${code} · ${barcode}` : code
}

export default memo(function ProductCard({ product, search, onPress }) {
  return (
    <Card
      style={layout.grow}
      stripe={product.low ? colors.amber : colors.action}
      onPress={() => onPress(product)}>
      <View style={styles.row}>
        <View style={styles.names}>
          <MarkedText
            variant="strong"
            numberOfLines={3}
            text={product.name}
            search={search}
          />
          <MarkedText
            variant="caption"
            text={captionOf(product, search)}
            search={search}
          />
        </View>
        <View style={styles.figures}>
          <Text
            variant="strong"
            color={levelColor(product.onHand)}
            style={styles.amount}>
            {amountText(product.onHand, product)}
          </Text>
          {product.low && <Badge label={t('products.low')} />}
        </View>
      </View>
      {product.low && <LowPlaces product={product} />}
    </Card>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  names: { flex: 1, gap: space.xs },
  figures: { maxWidth: '45%', alignItems: 'flex-end', gap: 2 },
  amount: { textAlign: 'right' },
})
