import { Button, Drawer, Group, Stack } from '@mantine/core'
import { t } from '../services/words.js'
import Notice from './Notice.jsx'

// A `useApiForm` in a drawer, shown for as long as it is mounted. `after` follows the form.
export default function FormDrawer({
  title,
  form,
  saveLabel = t('common.save'),
  onClose,
  after,
  children,
}) {
  // Once something is typed, only a deliberate click closes it.
  const isUntouched = !form.isDirty()
  return (
    <Drawer
      opened
      position="right"
      padding="lg"
      title={title}
      onClose={onClose}
      closeOnClickOutside={isUntouched}
      closeOnEscape={isUntouched}>
      <Stack component="form" noValidate onSubmit={form.submit}>
        {children}
        <Notice>{form.failure}</Notice>
        <Group justify="flex-end" gap="sm" mt="xs">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" loading={form.submitting}>
            {saveLabel}
          </Button>
        </Group>
      </Stack>
      {after}
    </Drawer>
  )
}
