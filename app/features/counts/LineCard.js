import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import Badge from '../../components/Badge'
import Card from '../../components/Card'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, fonts, layout } from '../../styles/theme'
import { formatNumber } from '../../utils/format'
import { unsentLook } from '../issues/looks'
import { isClash } from './entries/settleClash'
import { varianceLook } from './looks'

// Expected against counted. A line may lack either, and then brings its own `look`.
function LineCard({ line, look = varianceLook(line), onPress, children }) {
  const { expectedQty, countedQty, unsent } = line
  const figure = (name, qty) =>
    qty === undefined ? '' : t(`counts.${name}`, { qty: formatNumber(qty) })
  const expected = figure('expected', expectedQty)
  const counted = figure('counted', countedQty)

  return (
    <Card
      style={layout.grow}
      stripe={look.color}
      onPress={onPress && (() => onPress(line))}>
      <View style={layout.spread}>
        <Text variant="strong" numberOfLines={2} style={layout.shrink}>
          {line.productName}
        </Text>
        {look.label && <Badge {...look} />}
      </View>
      <View style={layout.cardFoot}>
        <View style={[layout.row, layout.shrink]}>
          <Text variant="caption" style={layout.shrink}>
            {line.productCode}
          </Text>
          {unsent && !unsent.problem && <Status {...unsentLook(unsent)} />}
        </View>
        <Text variant="caption">
          {expected && counted ? `${expected} · ` : expected}
          <Text variant="caption" style={styles.counted}>
            {counted}
          </Text>
        </Text>
      </View>
      {unsent?.problem && (
        <Status
          {...unsentLook(unsent)}
          {...(isClash(unsent) && { label: t('counts.clash.prompt') })}
        />
      )}
      {children}
    </Card>
  )
}

export default memo(LineCard)

const styles = StyleSheet.create({
  counted: { fontFamily: fonts.bold, color: colors.text },
})
