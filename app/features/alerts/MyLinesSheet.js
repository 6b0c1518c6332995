import { StyleSheet, View } from 'react-native'
import Chip from '../../components/Chip'
import EmptyState from '../../components/EmptyState'
import LoadState from '../../components/LoadState'
import SaveButton from '../../components/SaveButton'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import useForm from '../../hooks/useForm'
import { layout } from '../../styles/theme'
import { linesOf } from '../presses/gridFilters'
import { noPressesYet } from '../presses/looks'
import usePresses from '../presses/usePresses'
import { saveAlertSettings } from './useAlertSettings'

export default function MyLinesSheet({ saved, onClose }) {
  const presses = usePresses()
  const form = useForm({
    defaults: { lines: saved },
    save: (changes) => saveAlertSettings(changes).then(onClose),
  })
  const { lines } = form.values
  // A saved line that has since lost its presses can still be taken off.
  const offered = linesOf([
    ...(presses.data ?? []),
    ...saved.map((line) => ({ line })),
  ])
  const toggle = (toggled) =>
    form.set({
      lines: offered.filter(
        (line) => lines.includes(line) !== (line === toggled)
      ),
    })

  return (
    <Sheet
      scroll
      title={t('alertSettings.myLines')}
      onClose={onClose}
      footer={<SaveButton form={form} />}>
      <Text>{t('alertSettings.myLinesHelp')}</Text>
      <View style={layout.wrap}>
        <Chip
          role="checkbox"
          label={t('alertSettings.allLines')}
          selected={lines.length === 0}
          onPress={() => form.set({ lines: [] })}
          style={styles.all}
        />
        {offered.map((line) => (
          <Chip
            key={line}
            role="checkbox"
            label={t('presses.line', { line })}
            selected={lines.includes(line)}
            onPress={() => toggle(line)}
            style={styles.line}
          />
        ))}
      </View>
      {!presses.data && <LoadState query={presses} />}
      {presses.data?.length === 0 && <EmptyState {...noPressesYet()} />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  all: { width: '100%' },
  line: { flexGrow: 1, minWidth: '30%' },
})
