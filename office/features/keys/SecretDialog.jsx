import {
  Button,
  CopyButton,
  Group,
  Modal,
  Stack,
  TextInput,
} from '@mantine/core'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'

// The only sight of a new key, so a stray click does not close it.
export default function SecretDialog({ apiKey: { name, key }, onClose }) {
  return (
    <Modal
      opened
      size={720}
      title={name}
      onClose={onClose}
      closeOnClickOutside={false}
      closeOnEscape={false}>
      <Stack>
        <Notice kind="warning">{t('keys.shownOnce')}</Notice>
        <TextInput
          readOnly
          label={t('keys.key')}
          description={t('keys.keyHelp')}
          value={key}
          onFocus={(event) => event.target.select()}
          styles={{ input: { fontFamily: 'monospace', fontSize: 14 } }}
        />
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t('keys.done')}
          </Button>
          <CopyButton value={key}>
            {({ copied, copy }) => (
              <Button onClick={copy}>
                {t(copied ? 'keys.copied' : 'keys.copy')}
              </Button>
            )}
          </CopyButton>
        </Group>
      </Stack>
    </Modal>
  )
}
