import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { differs, hasMovedSince } from '#rules/counts.js'
import { t } from '../../../contexts/language'
import { ApiError, api } from '../../../services/api'
import { ask } from '../../../services/ask'
import { outbox } from '../../../services/outbox'
import { refresh } from '../../../services/queryClient'
import { toast } from '../../../services/toast'
import { errorText } from '../../../utils/errorText'
import { queueSubmit } from '../entries/queueWrites'
import { linesInView, uncountedOf } from '../sheet/countSheet'
import { keepPages, knownSheet, readWhole } from '../sheet/syncSheet'

function postingFacts(sheet) {
  const lines = linesInView(sheet, [])
  const tallies = {
    posted: lines.length,
    differing: lines.filter(differs).length,
    moved: lines.filter(hasMovedSince).length,
    low: lines.filter((line) => line.low).length,
    uncounted: uncountedOf({ sheet, lines }).length,
  }
  return Object.entries(tallies)
    .filter(([, count]) => count > 0)
    .map(([name, count]) => t(`counts.close.${name}`, { count }))
}

const confirm = (step, points) =>
  ask({
    title: t(`counts.${step}.title`),
    points,
    message: t(`counts.${step}.message`),
    answers: [
      {
        label: t(`counts.${step}.confirm`),
        value: true,
        kind: step === 'discard' ? 'danger' : 'main',
      },
      { label: t('common.cancel'), value: false, kind: 'outline' },
    ],
  })

// Submitting is queued behind the phone's lines. The other steps need a connection.
export default function useCountSteps({ sheet, session, queuedSubmit }) {
  const { id } = session
  const navigation = useNavigation()
  const [state, setState] = useState({})
  const isBusy = useRef(false)

  const guarded = (step, work) => async () => {
    if (isBusy.current) return
    isBusy.current = true
    setState({ busy: step })
    try {
      await work(step)
      setState({})
    } catch (error) {
      setState({ failure: errorText(error) })
      refresh(`/count-sessions/${id}`)
    } finally {
      isBusy.current = false
    }
  }

  async function take(step, body, points) {
    if (!(await confirm(step, points))) return
    const path = `/count-sessions/${id}/${step}`
    const answer = await api.post(path, { ...body, withLines: false })
    if (step === 'recount' && navigation.isFocused()) navigation.goBack()
    await keepPages(id, [{ session: answer }])
    toast(t(`counts.${step}.done`))
    refresh('/products', '/alerts')
  }

  async function close(step) {
    await readWhole(id)
    // `sheet` is what was on screen at the tap, and so what was reviewed.
    const { revision } = sheet
    const latest = knownSheet(id)
    if (latest.revision !== revision)
      throw new ApiError({ code: 'count_changed' })
    await take(step, { revision }, postingFacts(latest))
  }

  return {
    ...state,
    submit: guarded('submit', () => queueSubmit(session)),
    withdraw: guarded('withdraw', () => outbox().discard(queuedSubmit.id)),
    recount: guarded('recount', take),
    discard: guarded('discard', take),
    close: guarded('close', close),
  }
}
