import { useForm } from '@mantine/form'
import { isEqual, pickBy } from 'es-toolkit'
import { get, set } from 'es-toolkit/compat'
import { useState } from 'react'
import { validate } from '#rules/validation.js'
import { pageLanguage, t } from '../services/words.js'
import { readNumber } from '../utils/readNumber.js'

// A Mantine form that is checked by the server's own `schema`. A refusal shows
// beside its field, or as `failure` when it belongs to none.
// The fields in `numbers` stay text until then, as a number box would drop the
// comma of "4,5" unseen. `save` gets the input, and the part of it that was edited.
export default function useApiForm({
  defaults,
  numbers = [],
  schema,
  toInput = (values) => values,
  save,
  onSaved,
}) {
  const form = useForm({ initialValues: defaults })
  const [failure, setFailure] = useState(null)

  function show({ fields = {}, code, params, message }) {
    const isOnForm = (path) => path.split('.')[0] in defaults
    const first = Object.keys(fields).find(isOnForm)
    form.setErrors(fields)
    if (first) form.getInputNode(first)?.focus()
    else if (code && pageLanguage() !== 'en')
      setFailure(t(`errors.${code}`, params))
    else setFailure(message ?? Object.values(fields)[0])
  }

  function read(typed) {
    const values = structuredClone(typed)
    const unreadable = {}
    for (const path of numbers) {
      const { number, message } = readNumber(String(get(typed, path)))
      set(values, path, number)
      if (message) unreadable[path] = message
    }
    return { input: toInput(values), unreadable }
  }

  const submit = form.onSubmit(async (typed) => {
    setFailure(null)
    const { input, unreadable } = read(typed)
    const refused = schema && validate(schema, input, t).fields
    const fields = { ...refused, ...unreadable }
    if (Object.keys(fields).length > 0) return show({ fields })

    const before = read(form.getInitialValues()).input
    const edited = pickBy(input, (value, name) => !isEqual(value, before[name]))
    await save(input, edited).then(() => {
      form.resetDirty(typed)
      onSaved?.(typed)
    }, show)
  })

  return { ...form, field: form.getInputProps, submit, failure }
}
