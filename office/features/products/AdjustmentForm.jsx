import { Paper, Stack, Text, TextInput } from '@mantine/core'
import { adjustmentInput } from '#rules/schemas/stock.js'
import { colors } from '#rules/theme.js'
import FormButtons from '../../components/FormButtons.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import LocationSelect from './LocationSelect.jsx'

const bringIntoView = (node) => void node?.scrollIntoView({ block: 'nearest' })

// With no location in `level`, it asks for one.
export default function AdjustmentForm({ product, level, onClose }) {
  const { locationId = null, locationName, qty = '' } = level
  const form = useApiForm({
    defaults: { locationId, qty, reason: locationId ? '' : t('stock.opening') },
    numbers: ['qty'],
    schema: adjustmentInput,
    async save(input) {
      await api.post(`/products/${product.id}/adjustments`, input)
      announceChange(t('stock.adjusted', { code: product.code }))
      onClose()
    },
  })
  return (
    <Paper
      component="form"
      ref={bringIntoView}
      noValidate
      onSubmit={form.submit}
      p="md"
      bg={colors.raised}>
      <Stack gap="sm">
        {locationId ? (
          <Text fw={600}>{locationName}</Text>
        ) : (
          <LocationSelect autoFocus {...form.field('locationId')} />
        )}
        <TextInput
          label={t('stock.newLevel')}
          description={t('stock.inUnit', { unit: product.unit })}
          inputMode="decimal"
          autoFocus={Boolean(locationId)}
          {...form.field('qty')}
        />
        <TextInput label={t('fields.reason')} {...form.field('reason')} />
        <FormButtons
          form={form}
          saveLabel={t('stock.setLevel')}
          onCancel={onClose}
        />
      </Stack>
    </Paper>
  )
}
