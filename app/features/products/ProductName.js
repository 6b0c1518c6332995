import { StyleSheet, View } from 'react-native'
import Badge from '../../components/Badge'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'

export default function ProductName({ product }) {
  const { name, code, barcode, retired } = product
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
    </View>
  )
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  codes: { alignItems: 'center', columnGap: space.md, rowGap: 2 },
})
