import { StyleSheet, View } from 'react-native'
import Card from '../../components/Card'
import FieldError from '../../components/FieldError'
import Status from '../../components/Status'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { colors, layout } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import { bladderText, recordedText } from './looks'

function stateOf({ typed, isPending }) {
  if (typed)
    return {
      icon: 'pencil',
      color: colors.amber,
      label: t('cureSheet.notSaved'),
    }
  if (isPending)
    return {
      icon: 'time-outline',
      color: colors.info,
      label: t('sync.pending'),
    }
  return null
}

export default function SheetRow({ row, onPress }) {
  const state = stateOf(row)
  const stripe = state?.color ?? (row.amount ? colors.action : colors.outline)
  return (
    <Card
      style={layout.grow}
      stripe={row.problem ? colors.danger : stripe}
      onPress={onPress}>
      <View style={layout.row}>
        <View style={layout.fill}>
          <View style={styles.name}>
            <Text variant="code">{row.pressCode}</Text>
            {state && <Status {...state} />}
          </View>
          <Text variant="caption">{bladderText(row)}</Text>
        </View>
        {['count', 'defects'].map((field) => (
          <View key={field} style={styles.figure}>
            <Text variant="code" color={!row.amount?.[field] && colors.muted}>
              {row.amount?.[field] ?? '–'}
            </Text>
            <Text variant="small">{t(`cureSheet.figures.${field}`)}</Text>
          </View>
        ))}
      </View>
      {row.typed?.isOutdated && (
        <Text color={colors.amber}>{recordedText(row)}</Text>
      )}
      <FieldError message={row.problem && errorText(row.problem)} />
    </Card>
  )
}

const styles = StyleSheet.create({
  name: { ...layout.wrap, rowGap: 0 },
  figure: { minWidth: 52, alignItems: 'center' },
})
