import { Button } from '@mantine/core'
import { IconDownload } from '@tabler/icons-react'
import { useMutation } from '@tanstack/react-query'
import { announceFailure } from '../../services/announce.js'
import { api } from '../../services/api.js'

// A refusal is JSON, also where a file was asked for.
const fileOrError = (bytes, headers) =>
  headers['content-type']?.startsWith('application/json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : new Blob([bytes])

async function download(path, params, name) {
  const file = await api.get(path, {
    params,
    responseType: 'arraybuffer',
    transformResponse: fileOrError,
  })
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: name }).click()
  URL.revokeObjectURL(href)
}

export default function DownloadButton({ path, params, name, ...props }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => download(path, params, name),
    onError: announceFailure,
  })
  return (
    <Button
      variant="default"
      leftSection={<IconDownload aria-hidden size={16} />}
      loading={isPending}
      onClick={() => mutate()}
      {...props}
    />
  )
}
