import { Button } from '@mantine/core'
import { useMutation } from '@tanstack/react-query'
import { announceChange, announceFailure } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'

export default function InviteButton({ user }) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => api.post(`/users/${user.id}/invitation`),
    onSuccess: () => announceChange(t('users.invited', user)),
    onError: announceFailure,
  })
  return (
    <Button variant="default" loading={isPending} onClick={() => mutate()}>
      {t('users.invite')}
    </Button>
  )
}
