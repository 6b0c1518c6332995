import { useForm } from '@mantine/form'
import { useState } from 'react'
import { validate } from '#rules/validation.js'

// A Mantine form that is checked by the server's own `schema`. A refusal shows
// beside its field, or as `failure` when it belongs to none.
export default function useApiForm({
  defaults,
  schema,
  toInput = (values) => values,
  save,
}) {
  const form = useForm({ initialValues: defaults })
  const [failure, setFailure] = useState(null)

  function show({ fields = {}, message }) {
    const isOnForm = (path) => path.split('.')[0] in defaults
    form.setErrors(fields)
    if (!Object.keys(fields).some(isOnForm))
      setFailure(message ?? Object.values(fields)[0])
  }

  const submit = form.onSubmit(async (values) => {
    setFailure(null)
    const input = toInput(values)
    const { fields } = validate(schema, input)
    if (fields) return show({ fields })
    await save(input, values).catch(show)
  })

  return { ...form, field: form.getInputProps, submit, failure }
}
