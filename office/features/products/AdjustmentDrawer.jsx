import { Text, TextInput } from '@mantine/core'
import { adjustmentInput } from '#rules/schemas/stock.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { announceChange } from '../../services/announce.js'
import { api } from '../../services/api.js'
import { t } from '../../services/words.js'
import LocationSelect from './LocationSelect.jsx'

// With no location in `level`, it asks for one.
export default function AdjustmentDrawer({ product, level, onClose }) {
  const { id, code, name, unit } = product
  const { locationId = null, locationName, qty = '' } = level
  const form = useApiForm({
    defaults: { locationId, qty, reason: locationId ? '' : t('stock.opening') },
    numbers: ['qty'],
    schema: adjustmentInput,
    async save(input) {
      await api.post(`/products/${id}/adjustments`, input)
      announceChange(t('stock.adjusted', { code }))
      onClose()
    },
  })
  return (
    <FormDrawer
      title={t('stock.levelOf', { code })}
      form={form}
      saveLabel={t('stock.setLevel')}
      onClose={onClose}>
      <Text size="sm">{[name, locationName].filter(Boolean).join(' · ')}</Text>
      {!locationId && (
        <LocationSelect data-autofocus {...form.field('locationId')} />
      )}
      <TextInput
        label={t('stock.newLevel')}
        description={t('stock.inUnit', { unit })}
        inputMode="decimal"
        data-autofocus
        {...form.field('qty')}
      />
      <TextInput label={t('fields.reason')} {...form.field('reason')} />
    </FormDrawer>
  )
}
