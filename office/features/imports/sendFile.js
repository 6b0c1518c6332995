import { api } from '../../services/api.js'

// The last line may have come only in part.
const lastWholeLine = (text) => JSON.parse(text.split('\n').at(-2) ?? '{}')

// Posts a file, tells `onProgress` how far the work is, and gives its result.
export async function sendFile(path, { file, options, onProgress }) {
  const { columns, values, ...params } = options
  const form = new FormData()
  form.set('columns', JSON.stringify(columns ?? {}))
  form.set('values', JSON.stringify(values ?? {}))
  form.set('file', file)

  onProgress({ phase: 'sending', done: 0, total: 0 })
  const answer = await api.post(path, form, {
    params: { ...params, progress: true },
    onUploadProgress({ loaded, total }) {
      if (loaded < total) onProgress({ phase: 'sending', done: loaded, total })
    },
    onDownloadProgress({ event }) {
      const { progress } = lastWholeLine(event.target.responseText)
      if (progress) onProgress(progress)
    },
  })
  const { result, error } = lastWholeLine(answer)
  if (error) throw Object.assign(new Error(), error)
  return result
}
