import { useMutation } from '@tanstack/react-query'
import { useState } from 'react'
import { useSearchParams } from 'react-router'
import { importKinds } from '#rules/imports.js'
import { queryClient } from '../../services/queryClient.js'
import { sendFile } from './sendFile.js'

export const isColumnProblem = ({ code }) =>
  ['no_column', 'no_column_for_new', 'column_twice'].includes(code)

// True when a field has no column, and the file has a column to spare or must have one.
function needsMatching({ layout, problems }) {
  if (!layout) return false
  const numbers = Object.values(layout.columns)
  const hasSpare = layout.headings.some(
    (heading, index) => heading && !numbers.includes(index + 1)
  )
  return (numbers.includes(null) && hasSpare) || problems.some(isColumnProblem)
}

// One file's way through the steps. Each change of an option reads it again.
// A link may name its `kind`.
export default function useImport() {
  const asked = useSearchParams()[0].get('kind')
  const [step, setStep] = useState('file')
  const [upload, setUpload] = useState({
    kind: importKinds.includes(asked) ? asked : importKinds[0],
    file: null,
    options: {},
  })
  const [preview, setPreview] = useState(null)
  const [progress, onProgress] = useState({ phase: 'sending' })

  const reading = useMutation({
    mutationFn: (sent) =>
      sendFile(`/imports/${sent.kind}/preview`, { ...sent, onProgress }),
  })
  const saving = useMutation({
    mutationFn: ({ kind, file, options }) =>
      sendFile(`/imports/${kind}`, {
        file,
        // Unless the admin said to add them, as an overlap can arise after the preview.
        options: { skipOverlaps: true, ...options },
        onProgress,
      }),
    onSuccess: () => void queryClient.invalidateQueries(),
  })

  // Only the newest call of `mutate` runs its callback, so a slow answer cannot win.
  function read(next, afterwards) {
    setUpload(next)
    reading.mutate(next, {
      onSuccess(answer) {
        setPreview(answer)
        afterwards?.(answer)
      },
    })
  }

  return {
    ...upload,
    step,
    setStep,
    preview,
    progress,
    reading,
    saving,

    setKind: (kind) => setUpload({ ...upload, kind }),

    chooseFile: (file) =>
      read({ ...upload, file, options: {} }, (answer) =>
        setStep(needsMatching(answer) ? 'columns' : 'preview')
      ),

    setOptions: (changes) =>
      read({ ...upload, options: { ...upload.options, ...changes } }),

    save() {
      setStep('save')
      saving.mutate(upload)
    },

    startAgain() {
      setStep('file')
      setPreview(null)
      reading.reset()
      saving.reset()
    },
  }
}
