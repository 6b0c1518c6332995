import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useEffect, useEffectEvent, useState } from 'react'
import { newIssueInput } from '#rules/schemas/issues.js'
import { isoTime } from '#rules/time.js'
import { t } from '../../contexts/language'
import { useMay } from '../../contexts/session'
import useForm from '../../hooks/useForm'
import useLeaveGuard from '../../hooks/useLeaveGuard'
import { plantNow } from '../../services/clock'
import { outbox, useOutbox } from '../../services/outbox'
import photoStore from '../../services/outbox/photoStore'
import { toast } from '../../services/toast'
import usePresses from '../presses/usePresses'
import markPressDown from './markPressDown'

const valuesOf = ({ pressId, category, severity, description }) => ({
  pressId: pressId ?? null,
  category: category ?? null,
  severity: severity ?? null,
  description: description ?? '',
  symptom: null,
  photoUris: [],
  marksDown: false,
})

// Back to the list, or to a press edit that is still waiting underneath.
function leave(navigation) {
  const isOverEdit = navigation.getState().routes.at(-2)?.name === 'EditPress'
  if (isOverEdit) navigation.goBack()
  else navigation.popTo('Home', { pane: 'issues' })
}

// `given` fills in the form. With `outboxId`, it mends a report that was refused.
export default function useReportIssue({ outboxId, ...given }) {
  const navigation = useNavigation()
  const [refused] = useState(() =>
    useOutbox.getState().items.find(({ id }) => id === outboxId)
  )
  const [clientId] = useState(() => refused?.id ?? randomUUID())
  const presses = usePresses().data
  const mayEditPresses = useMay('presses.edit')

  const form = useForm({
    defaults: valuesOf(refused?.body ?? given),
    schema: newIssueInput,
    toInput: ({ category, severity, description }) => ({
      clientId,
      category,
      severity,
      description: description.trim(),
      pressId: press?.id,
      // A mended report keeps its time, and the server finds the bladder of that time.
      bladderId: refused ? null : press?.bladder?.id,
      capturedAt: refused?.body.capturedAt ?? isoTime(plantNow()),
    }),
    async save(body, { photoUris, marksDown, symptom }) {
      const details = { pressCode: press?.code }
      await outbox().add({
        id: clientId,
        kind: 'issue',
        path: '/issues',
        body,
        photoUris,
        details,
      })
      toast(t('report.saved'))
      leave(navigation)
      if (marksDown && canMarkDown) markPressDown(press, { ...body, symptom })
    },
  })
  useLeaveGuard(form)

  const press = presses?.find(({ id }) => id === form.values.pressId)
  const canMarkDown =
    mayEditPresses && Boolean(press) && press.status !== 'down'

  const showPhotos = useEffectEvent((uris) =>
    form.set({ photoUris: uris.filter(Boolean) })
  )
  useEffect(() => {
    if (refused)
      Promise.all(refused.photoIds.map(photoStore.uriOf)).then((uris) =>
        showPhotos(uris)
      )
  }, [refused])

  return { form, press, canMarkDown, refusal: refused?.problem }
}
