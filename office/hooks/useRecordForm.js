import { announceChange } from '../services/announceChange.js'
import { api } from '../services/api.js'
import { t } from '../services/words.js'
import useApiForm from './useApiForm.js'

// A `useApiForm` that creates a record under `path`, or changes the one with `id`.
// A change sends only the edited fields, so it undoes nothing done meanwhile.
export default function useRecordForm({ path, id, onSaved, ...form }) {
  return useApiForm({
    ...form,
    async save(input, edited) {
      const saved = await (id
        ? api.patch(`${path}/${id}`, edited)
        : api.post(path, input))
      announceChange(
        t('common.saved', { name: saved.code ?? saved.displayName })
      )
      onSaved()
    },
  })
}
