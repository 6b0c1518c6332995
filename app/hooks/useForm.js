import { useLayoutEffect, useRef, useState } from 'react'
import { createFormControl } from 'react-hook-form'
import { validate } from '#rules/validation.js'
import { t } from '../contexts/language'
import { errorText } from '../utils/errorText'

const followed = { values: true, errors: true, isDirty: true }

// The library's own useForm draws the whole form twice before its first frame.
function useFormState(defaultValues) {
  const [state] = useState(() => createFormControl({ defaultValues }))
  const [shown, setShown] = useState({
    values: defaultValues,
    errors: {},
    isDirty: false,
  })
  useLayoutEffect(
    () => state.subscribe({ formState: followed, callback: setShown }),
    [state]
  )
  return [state, shown]
}

// `schema` is the server's own, so both sides refuse the same things.
//   toInput: turns the values into what `schema` checks and `save` gets.
//   check: any further rule, giving `{ code, field, params }` when it is broken.
// `failure` is an error that belongs to no field, as `{ code, text }`.
export default function useForm({
  defaults,
  schema,
  toInput = (values) => values,
  check,
  save,
}) {
  const [state, { values, errors, isDirty }] = useFormState(defaults)
  const [failure, setFailure] = useState(null)
  const [isSaving, setIsSaving] = useState(false)
  const [tries, setTries] = useState(0)
  const isBusy = useRef(false)

  function set(changes) {
    for (const [name, value] of Object.entries(changes)) {
      state.setValue(name, value, { shouldDirty: true })
      state.clearErrors(name)
    }
  }

  // Says whether any of the messages found a field to stand beside.
  function mark(messages) {
    const shown = Object.entries(messages).filter(([name]) => name in defaults)
    for (const [name, message] of shown) state.setError(name, { message })
    return shown.length > 0
  }

  function showError(error) {
    const text = errorText(error)
    const field = error.field ?? Object.keys(error.fields ?? {})[0]
    const messages = error.code === 'invalid' ? error.fields : { [field]: text }
    if (!mark(messages)) setFailure({ code: error.code, text })
  }

  async function submit() {
    if (isBusy.current) return
    state.clearErrors()
    setFailure(null)
    setTries((count) => count + 1)
    const values = state.getValues()
    const input = toInput(values)
    const { fields } = schema ? validate(schema, input, t) : {}
    const problem = fields
      ? { code: 'invalid', fields }
      : check?.(input, values)
    if (problem) return showError(problem)

    isBusy.current = true
    setIsSaving(true)
    try {
      await save(input, values)
    } catch (error) {
      showError(error)
    } finally {
      isBusy.current = false
      setIsSaving(false)
    }
  }

  const errorOf = (name) => errors[name]?.message
  return {
    values,
    set,
    errorOf,
    field: (name) => ({
      value: values[name],
      error: errorOf(name),
      onChange: (value) => set({ [name]: value }),
    }),
    clearErrors: () => state.clearErrors(),
    reset: (next = defaults) => state.reset(next),
    submit,
    failure,
    tries,
    hasErrors: Object.keys(errors).length > 0,
    isDirty,
    isSaving,
    isBusy,
  }
}
