import { Button, Checkbox, Group, Stack } from '@mantine/core'
import { t } from '../services/words.js'
import Notice from './Notice.jsx'

// The foot of a `useApiForm`: its failure, Cancel if it can be left, and its submit button.
export default function FormButtons({
  form,
  saveLabel = t('common.save'),
  onCancel,
}) {
  return (
    <Stack w="100%">
      <Notice>{form.failure}</Notice>
      <Group justify="flex-end" gap="sm">
        {form.addAnother && (
          <Checkbox
            label={t('common.addAnother')}
            mr="auto"
            {...form.addAnother}
          />
        )}
        {onCancel && (
          <Button variant="default" onClick={onCancel}>
            {t('common.cancel')}
          </Button>
        )}
        <Button type="submit" loading={form.submitting}>
          {saveLabel}
        </Button>
      </Group>
    </Stack>
  )
}
