import { pick } from 'es-toolkit'
import { useState } from 'react'
import { announceChange } from '../services/announce.js'
import { api } from '../services/api.js'
import { t } from '../services/words.js'
import useApiForm from './useApiForm.js'

// A `useApiForm` that creates a record under `path`, or changes the one with `id`.
// A change sends only the edited fields, so it undoes nothing done meanwhile.
// Records that are added in a row start with the last one's `shared` fields.
export default function useRecordForm({
  path,
  id,
  shared = [],
  onDone,
  ...options
}) {
  const [addsAnother, setAddsAnother] = useState(false)
  const form = useApiForm({
    ...options,
    async save(input, edited) {
      const saved = await (id
        ? api.patch(`${path}/${id}`, edited)
        : api.post(path, input))
      announceChange(
        t('common.saved', { name: saved.code ?? saved.displayName })
      )
    },
    onSaved: addsAnother ? startNext : onDone,
  })

  function startNext(last) {
    const next = { ...options.defaults, ...pick(last, shared) }
    form.setValues(next)
    form.resetDirty(next)
    form.getInputNode(Object.keys(next)[0]).focus()
  }

  const addAnother = !id && {
    checked: addsAnother,
    onChange: (event) => setAddsAnother(event.target.checked),
  }
  return { ...form, addAnother }
}
