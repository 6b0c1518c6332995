import { StyleSheet, View } from 'react-native'
import { hasMovedSince } from '#rules/counts.js'
import Status from '../../../components/Status'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { colors, layout } from '../../../styles/theme'
import { formatMoment, formatSigned } from '../../../utils/format'
import { amountText } from '../../products/looks'
import LineCard from '../LineCard'
import { varianceLook } from '../looks'

export default function SummaryLine({ part, line, status, onPress }) {
  if (part === 'uncounted') {
    const look = { color: colors.outline }
    return <LineCard line={line} look={look} onPress={onPress} />
  }
  if (part === 'late') {
    return (
      <LineCard line={line} look={{ color: colors.planned }}>
        <Text variant="caption">
          {`${line.entries[0].userName} · ${formatMoment(line.scannedAt)}`}
        </Text>
      </LineCard>
    )
  }

  const posts = status !== 'discarded' && !line.unsent
  const names = new Set(line.entries.map(({ userName }) => userName))
  return (
    <LineCard line={line} onPress={onPress}>
      {part === 'differing' && (
        <View style={[layout.spread, styles.foot]}>
          <Text variant="caption" numberOfLines={1} style={layout.fill}>
            {[...names].join(', ')}
          </Text>
          <Text variant="strong" color={varianceLook(line).color}>
            {`${formatSigned(line.variance)} ${line.unit}`}
          </Text>
        </View>
      )}
      {posts && hasMovedSince(line) && (
        <Status
          icon="swap-vertical"
          color={colors.info}
          label={t('counts.movedSince', {
            amount: amountText(line.levelAfter, line),
          })}
        />
      )}
      {posts && line.low && (
        <Status icon="warning" color={colors.amber} label={t('counts.low')} />
      )}
    </LineCard>
  )
}

const styles = StyleSheet.create({
  foot: { paddingTop: 6, borderTopWidth: 1, borderTopColor: colors.divider },
})
