import { Button, Group, Menu } from '@mantine/core'
import { useMutation } from '@tanstack/react-query'
import { colors } from '#rules/theme.js'
import { announceChange, announceFailure } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'

const useAction = (mutationFn, doneText) =>
  useMutation({
    mutationFn,
    onSuccess: () => announceChange(doneText),
    onError: announceFailure,
  })

export default function FailedMailActions({ mail }) {
  const path = `/mail/failed/${mail.id}`
  const retry = useAction(() => api.post(`${path}/retry`), t('mail.retried'))
  const discard = useAction(() => api.delete(path), t('mail.discarded'))
  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {mail.nextTryAt && (
        <Button
          size="xs"
          variant="default"
          loading={retry.isPending}
          onClick={() => retry.mutate()}>
          {t('mail.retry')}
        </Button>
      )}
      <Menu position="bottom-end">
        <Menu.Target>
          <Button size="xs" variant="default" loading={discard.isPending}>
            {t('mail.discard')}
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item c={colors.danger} onClick={() => discard.mutate()}>
            {t('mail.confirmDiscard')}
          </Menu.Item>
        </Menu.Dropdown>
      </Menu>
    </Group>
  )
}
