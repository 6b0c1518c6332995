import { useMutation } from '@tanstack/react-query'
import { View } from 'react-native'
import { looksTooHigh } from '#rules/cures.js'
import Button from '../../components/Button'
import Notice from '../../components/Notice'
import { useIsOnline } from '../../contexts/connection'
import { t } from '../../contexts/language'
import { ask } from '../../services/ask'
import { toast } from '../../services/toast'
import { layout } from '../../styles/theme'
import { errorText } from '../../utils/errorText'
import { dropFromDraft } from './drafts'
import { sendSheet } from './sendSheet'

const areMeant = (rows) =>
  ask({
    title: t('cureSheet.highTitle'),
    message: t('cureSheet.highMessage', {
      totals: rows
        .map(({ pressCode, typed }) => `${pressCode}: ${typed.count}`)
        .join(', '),
    }),
    answers: [
      { label: t('cureSheet.correctIt'), value: false },
      { label: t('cureSheet.itIsRight'), value: true, kind: 'outline' },
    ],
  })

export default function SheetFooter({ shift, rows, draft, onOpen, onStart }) {
  const isOnline = useIsOnline()

  async function checkAndSend() {
    const shiftLength = Date.parse(shift.to) - Date.parse(shift.from)
    const wrong = rows.find(({ problem }) => problem)
    if (wrong) return onOpen(wrong)
    const doubtful = rows.filter(
      ({ typed }) => typed && looksTooHigh(typed.count, shiftLength)
    )
    if (doubtful.length > 0 && !(await areMeant(doubtful)))
      return onOpen(doubtful[0])
    await sendSheet(shift, draft)
    toast(t(isOnline ? 'cureSheet.saved' : 'cureSheet.savedOffline'))
  }
  const saving = useMutation({ mutationFn: checkAndSend })

  async function discard() {
    const isSure = await ask({
      title: t('cureSheet.discardTitle', { count: draft.length }),
      message: t('cureSheet.discardMessage'),
      answers: [
        { label: t('common.keepEditing'), value: false },
        { label: t('common.discard'), value: true, kind: 'outline' },
      ],
    })
    if (isSure) dropFromDraft(shift, draft)
  }

  if (draft.length === 0) {
    return (
      <Button icon="keypad" label={t('cureSheet.start')} onPress={onStart} />
    )
  }
  return (
    <>
      {saving.error && <Notice title={errorText(saving.error)} />}
      <View style={layout.row}>
        <Button kind="outline" label={t('common.discard')} onPress={discard} />
        <Button
          label={t('cureSheet.save', { count: draft.length })}
          busy={saving.isPending}
          onPress={() => saving.mutate()}
          style={layout.fill}
        />
      </View>
    </>
  )
}
