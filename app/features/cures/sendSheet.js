import { randomUUID } from 'expo-crypto'
import { t } from '../../contexts/language'
import { outbox } from '../../services/outbox'
import { queryClient, storeAnswer } from '../../services/queryClient'
import { toast } from '../../services/toast'
import {
  draftKey,
  dropFromDraft,
  putInDraft,
  rowKey,
  useDrafts,
} from './drafts'
import { shiftName } from './looks'

export const sheetPath = ({ date, shift }) => `/cure-sheets/${date}/${shift}`

export async function sendSheet(shift, totals) {
  const path = sheetPath(shift)
  await outbox().add({
    id: randomUUID(),
    kind: 'cureSheet',
    path,
    group: path,
    body: { items: totals },
    details: shift,
  })
  dropFromDraft(shift, totals)
}

// Whatever was typed since then is newer, and stays.
function returnToDraft(shift, totals) {
  const typed = new Set(useDrafts.getState()[draftKey(shift)]?.map(rowKey))
  putInDraft(
    shift,
    totals.filter((total) => !typed.has(rowKey(total)))
  )
}

async function onDelivered({ path, body, details, record }) {
  const { outdated, ...sheet } = record
  const queryKey = [path]
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, sheet)
  storeAnswer(queryKey)
  if (outdated.length === 0) return

  const keys = new Set(outdated.map(rowKey))
  returnToDraft(
    details,
    body.items
      .filter((total) => keys.has(rowKey(total)))
      .map((total) => ({
        ...total,
        asOf: sheet.asOf,
        readAt: sheet.asOf,
        isOutdated: true,
      }))
  )
  toast(t('cureSheet.outdated', { count: outdated.length }), 'info')
}

export const sheetOutboxKind = {
  icon: 'clipboard-outline',
  describe: ({ body, details }) => ({
    title: t('presses.shift.CureSheet.title'),
    caption: `${shiftName(details)} · ${t('cureSheet.totals', { count: body.items.length })}`,
  }),
  onDelivered,
  async fix({ id, body, details }, navigation) {
    returnToDraft(details, body.items)
    await outbox().discard(id)
    navigation.navigate('CureSheet', {
      date: details.date,
      shift: details.shift,
    })
  },
}
