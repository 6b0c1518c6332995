import { StyleSheet } from 'react-native'
import { isCheckpoint } from '#rules/stock.js'
import Row from '../../components/Row'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { formatMoment, formatSigned } from '../../utils/format'
import { amountText, movementLook } from './looks'

const joined = (separator, ...parts) => parts.filter(Boolean).join(separator)
const unbroken = (text) => text.replace(/ /g, '\u00a0')

export default function MovementRow({ movement, product }) {
  const { icon, title, color } = movementLook(movement)
  const setTo =
    isCheckpoint(movement) &&
    t('products.setTo', { amount: amountText(movement.qty, product) })
  return (
    <Row
      accessible
      icon={icon}
      title={title}
      caption={joined(
        '\n',
        `${movement.locationName} · ${unbroken(formatMoment(movement.at))}`,
        joined(' · ', setTo, movement.userName),
        movement.reason,
        movement.superseded && t('products.superseded')
      )}
      trailing={
        <Text variant="strong" color={color} style={styles.change}>
          {`${formatSigned(movement.change)} ${product.unit}`}
        </Text>
      }
    />
  )
}

const styles = StyleSheet.create({
  change: { maxWidth: '40%', textAlign: 'right' },
})
