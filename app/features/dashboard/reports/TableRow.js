import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import Badge from '../../../components/Badge'
import Card from '../../../components/Card'
import Icon from '../../../components/Icon'
import Meter from '../../../components/Meter'
import Status from '../../../components/Status'
import Text from '../../../components/Text'
import { colors, layout, sizes, space } from '../../../styles/theme'
import { cellText, columnLabel } from '../documents/cells'

const sentences = ['reason', 'description']

function Detail({ document, column, row }) {
  if (column === 'status') return <Status {...row.statusLook} />
  const text = cellText(document, column, row)
  if (sentences.includes(column)) {
    return (
      <Text
        variant="caption"
        color={colors.text}
        numberOfLines={3}
        style={styles.sentence}>
        {text}
      </Text>
    )
  }
  return (
    <Text variant="caption" style={layout.shrink}>
      {columnLabel(column, { short: true })}{' '}
      <Text variant="caption" color={colors.text}>
        {text}
      </Text>
    </Text>
  )
}

// A table is too wide for a phone: its first two columns head a row, and the rest wrap below.
export default function TableRow({
  document,
  table,
  row,
  highest,
  isFirst,
  isLast,
}) {
  const navigation = useNavigation()
  const [name, lead, ...details] = table.columns
  const { link, badge } = row
  const { meter } = table
  return (
    <Card
      onPress={link && (() => navigation.navigate(link.route, { id: link.id }))}
      style={[styles.row, !isFirst && styles.under, !isLast && styles.over]}>
      <View style={layout.row}>
        <Text variant="strong" style={layout.fill}>
          {cellText(document, name, row)}
        </Text>
        {badge ? (
          <Badge {...badge} />
        ) : (
          <Text variant="strong">{cellText(document, lead, row)}</Text>
        )}
        {link && <Icon name="chevron-forward" size={16} color={colors.muted} />}
      </View>
      {meter && (
        <Meter
          share={row[lead] / (meter.full ?? (highest || 1))}
          color={row.color ?? meter.color}
        />
      )}
      <View style={styles.details}>
        {details
          .filter((column) => row[column] != null && row[column] !== '')
          .map((column) => (
            <Detail
              key={column}
              document={document}
              column={column}
              row={row}
            />
          ))}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  under: {
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  over: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: 2,
  },
  sentence: { width: '100%' },
})
