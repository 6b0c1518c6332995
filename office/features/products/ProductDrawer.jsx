import { Group, Switch, TextInput } from '@mantine/core'
import { newProductInput } from '#rules/schemas/stock.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { saveRecord } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'
import ProductMovements from './ProductMovements.jsx'
import ProductStock from './ProductStock.jsx'
import { quantityIn } from './quantityIn.js'

const textFields = newProductInput.omit({ minLevel: true })

export default function ProductDrawer({ product, onClose }) {
  const { id, code = '', name = '', unit = '', retired = false } = product
  const form = useApiForm({
    defaults: {
      code,
      name,
      barcode: product.barcode ?? '',
      unit,
      minLevel: String(product.minLevel ?? 0),
      retired,
    },
    schema: textFields,
    async save(values) {
      const minLevel = quantityIn(values, 'minLevel')
      await saveRecord('/products', product, { ...values, minLevel })
      onClose()
    },
  })
  return (
    <FormDrawer
      title={id ? t('products.named', { code }) : t('products.add')}
      form={form}
      onClose={onClose}
      after={
        id && (
          <>
            <ProductStock id={id} />
            <ProductMovements id={id} unit={unit} />
          </>
        )
      }>
      <TextInput
        label={t('common.code')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('products.name')} {...form.field('name')} />
      <Group grow align="flex-start">
        <TextInput
          label={t('products.unit')}
          description={t('products.unitHelp')}
          {...form.field('unit')}
        />
        <TextInput
          label={t('products.minLevel')}
          description={t('products.minLevelHelp')}
          inputMode="decimal"
          {...form.field('minLevel')}
        />
      </Group>
      <TextInput
        label={t('products.barcode')}
        description={t('products.barcodeHelp')}
        {...form.field('barcode')}
      />
      {id && (
        <Switch
          label={t('common.retired')}
          description={t('products.retiredHelp')}
          {...form.field('retired', { type: 'checkbox' })}
        />
      )}
    </FormDrawer>
  )
}
