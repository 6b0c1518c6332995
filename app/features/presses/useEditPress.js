import { useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useRef, useState } from 'react'
import { pressEditProblem, reasonText } from '#rules/presses.js'
import { pressEditInput } from '#rules/schemas/presses.js'
import { t } from '../../contexts/language'
import useForm from '../../hooks/useForm'
import useLeaveGuard from '../../hooks/useLeaveGuard'
import { refresh } from '../../services/queryClient'
import { toast } from '../../services/toast'
import { reloadPress, savePressEdit } from './gridCache'
import { describeEdit, toEdit, valuesOf } from './pressEdit'

export default function useEditPress(opened) {
  const navigation = useNavigation()
  // The press as its editor saw it. Live changes stay out, so that the server can spot a clash.
  const [press, setPress] = useState(opened)
  const [earliest, setEarliest] = useState()
  const clientIds = useRef({})

  async function save(edit) {
    // The same edit keeps its id, so that a lost reply does not read as a clash.
    const clientId = (clientIds.current[JSON.stringify(edit)] ??= randomUUID())
    try {
      await savePressEdit(press.id, { ...edit, clientId })
    } catch (error) {
      setEarliest(error.earliest)
      if (error.status) refresh('/bladders')
      if (error.code === 'press_changed') {
        const reloaded = await reloadPress(press.id)
        form.reset(valuesOf(reloaded))
        setPress(reloaded)
      }
      throw error
    }
    toast(t('pressEdit.saved', { code: press.code }))
    navigation.popTo('Home', { pane: 'presses' })
  }

  function check(edit, { incoming }) {
    const problem = pressEditProblem(press, edit, incoming)
    // Half way through a swap, it is the new bladder that is missing.
    const isHalfASwap =
      edit.bladderOut && problem?.code === 'running_needs_bladder'
    return isHalfASwap ? { ...problem, field: 'bladderInId' } : problem
  }

  const form = useForm({
    defaults: valuesOf(press),
    schema: pressEditInput,
    toInput: (values) => toEdit(press, values),
    check,
    save,
  })
  useLeaveGuard(form)
  const summary = describeEdit(press, form.values)

  function reportInstead() {
    const edit = toEdit(press, form.values)
    const reason = reasonText(t, edit.reasonCode, edit.statusReason)
    navigation.navigate('ReportIssue', {
      pressId: press.id,
      category: edit.bladderOut || edit.bladderInId ? 'bladder' : 'press',
      severity: edit.status === 'down' ? 'high' : 'medium',
      description:
        `${t('pressEdit.notSavedReport')} ${summary} ${reason}`.trim(),
    })
  }

  return { press, form, summary, earliest, reportInstead }
}
