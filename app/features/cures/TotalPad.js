import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Button from '../../components/Button'
import FieldError from '../../components/FieldError'
import Keypad, { ERASE } from '../../components/Keypad'
import Sheet from '../../components/Sheet'
import Text from '../../components/Text'
import { t } from '../../contexts/language'
import { layout, sizes } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import FigureBox from './FigureBox'
import { bladderText, recordedText } from './looks'

const MAX_DIGITS = 4
// As on a calculator, the first digit in a field replaces what it showed.
const cursorIn = (field) => ({ field, replaces: true })

// Walks through the rows one at a time, with keys that a glove can hit.
export default function TotalPad({ rows, index, onType, onUndo, onMove }) {
  const [{ field, replaces }, setCursor] = useState(cursorIn('count'))
  const [previous, row, next] = [rows[index - 1], rows[index], rows[index + 1]]

  function pressKey(key) {
    const shown = String(row.amount?.[field] ?? '')
    const digits =
      key === ERASE ? shown.slice(0, -1) : (replaces ? '' : shown) + key
    if (digits.length > MAX_DIGITS) return
    onType(row, { [field]: Number(digits) })
    setCursor({ field, replaces: false })
  }

  function moveTo(target) {
    setCursor(cursorIn('count'))
    onMove(target)
  }

  function undo() {
    setCursor(cursorIn('count'))
    onUndo(row)
  }

  const footer = (
    <View style={layout.row}>
      <Button
        kind="outline"
        label={t('cureSheet.previous')}
        disabled={!previous}
        onPress={() => moveTo(previous)}
      />
      <Button
        label={
          next
            ? t('cureSheet.next', { press: next.pressCode })
            : t('cureSheet.review')
        }
        onPress={() => moveTo(next)}
        style={layout.fill}
      />
    </View>
  )

  return (
    <Sheet
      scroll
      title={t('presses.named', { code: row.pressCode })}
      actions={<Text variant="caption">{`${index + 1} / ${rows.length}`}</Text>}
      onClose={() => onMove(null)}
      footer={footer}>
      <View style={layout.stack}>
        <View style={[layout.row, styles.facts]}>
          <View style={layout.fill}>
            <Text variant="strong">{bladderText(row)}</Text>
            {row.problem ? (
              <FieldError message={errorText(row.problem)} />
            ) : (
              <Text variant="caption">{recordedText(row)}</Text>
            )}
          </View>
          {row.typed && (
            <Button kind="link" label={t('cureSheet.undo')} onPress={undo} />
          )}
        </View>
        <View
          role="radiogroup"
          aria-label={t('cureSheet.typeInto')}
          style={layout.row}>
          {['count', 'defects'].map((name) => (
            <FigureBox
              key={name}
              label={t(`cureSheet.figures.${name}`)}
              figure={row.amount?.[name]}
              isChosen={name === field}
              onPress={() => setCursor(cursorIn(name))}
            />
          ))}
        </View>
      </View>
      <Keypad onKey={pressKey} />
    </Sheet>
  )
}

// The keys must not move when Undo appears.
const styles = StyleSheet.create({ facts: { minHeight: sizes.touch } })
