import { StyleSheet, View } from 'react-native'
import { isCheckpoint } from '#rules/stock.js'
import Icon from '../../components/Icon'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout, space } from '../../styles/theme'
import { formatMoment, formatSigned } from '../../utils/format'
import { unbroken } from '../../utils/unbroken'
import { amountText, movementLook } from './looks'

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator)

export default function MovementRow({ movement, product }) {
  const { icon, title, color } = movementLook(movement)
  const setTo =
    isCheckpoint(movement) &&
    t('products.setTo', { amount: amountText(movement.qty, product) })
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={24} color={colors.muted} />
      <View style={layout.fill}>
        <View style={layout.spread}>
          <Text variant="strong" style={layout.shrink}>
            {title}
          </Text>
          <Text variant="strong" color={color} style={styles.change}>
            {`${formatSigned(movement.change)} ${product.unit}`}
          </Text>
        </View>
        <Text variant="caption">
          {joined(
            '\n',
            `${movement.locationName} · ${unbroken(formatMoment(movement.at))}`,
            joined(' · ', setTo, movement.userName),
            movement.reason,
            movement.superseded && t('products.superseded')
          )}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  change: { maxWidth: '55%', textAlign: 'right' },
})
