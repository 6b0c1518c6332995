import { Button, Group, Modal, Stack, Text } from '@mantine/core'
import { useMutation } from '@tanstack/react-query'
import { colors } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'

export default function RevokeDialog({ apiKey: { id, name }, onClose }) {
  const revoking = useMutation({
    mutationFn: () => api.delete(`/api-keys/${id}`),
    onSuccess() {
      announceChange(t('keys.wasRevoked', { name }))
      onClose()
    },
  })
  return (
    <Modal opened title={t('keys.revokeNamed', { name })} onClose={onClose}>
      <Stack>
        <Text size="sm">{t('keys.revokeHelp')}</Text>
        <Notice>{revoking.error?.message}</Notice>
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button
            bg={colors.danger}
            c={colors.ink}
            loading={revoking.isPending}
            onClick={() => revoking.mutate()}>
            {t('keys.revoke')}
          </Button>
        </Group>
      </Stack>
    </Modal>
  )
}
