import { Button, Group, Paper, Stack, Text, TextInput } from '@mantine/core'
import { adjustmentInput } from '#rules/schemas/stock.js'
import { colors } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { api } from '../../services/api.js'
import { announceChange } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'
import LocationSelect from './LocationSelect.jsx'
import { quantityIn } from './quantityIn.js'

const textFields = adjustmentInput.omit({ qty: true })

// With no location in `level`, it asks for one.
export default function AdjustmentForm({ product, level, onClose }) {
  const { locationId = null, locationName, qty = '' } = level
  const form = useApiForm({
    defaults: { locationId, qty: String(qty), reason: '' },
    schema: textFields,
    async save(values) {
      await api.post(`/products/${product.id}/adjustments`, {
        ...values,
        qty: quantityIn(values, 'qty'),
      })
      announceChange(t('stock.adjusted', { code: product.code }))
      onClose()
    },
  })
  return (
    <Paper
      component="form"
      noValidate
      onSubmit={form.submit}
      p="md"
      bg={colors.raised}>
      <Stack gap="sm">
        {locationId ? (
          <Text fw={600}>{locationName}</Text>
        ) : (
          <LocationSelect {...form.field('locationId')} />
        )}
        <TextInput
          label={t('stock.newLevel')}
          description={t('stock.inUnit', { unit: product.unit })}
          inputMode="decimal"
          autoFocus={Boolean(locationId)}
          {...form.field('qty')}
        />
        <TextInput label={t('stock.reason')} {...form.field('reason')} />
        <Notice>{form.failure}</Notice>
        <Group justify="flex-end" gap="sm">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button type="submit" loading={form.submitting}>
            {t('stock.setLevel')}
          </Button>
        </Group>
      </Stack>
    </Paper>
  )
}
