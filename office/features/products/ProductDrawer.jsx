import { Group, TextInput } from '@mantine/core'
import { useState } from 'react'
import { newProductInput } from '#rules/schemas/stock.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import RetiredSwitch from '../../components/RetiredSwitch.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { t } from '../../services/words.js'
import AdjustmentDrawer from './AdjustmentDrawer.jsx'
import ProductMovements from './ProductMovements.jsx'
import ProductStock from './ProductStock.jsx'

export default function ProductDrawer({ record: product, onClose }) {
  const { id, code = '', name = '', unit = '', retired = false } = product
  const form = useRecordForm({
    path: '/products',
    id,
    defaults: {
      code,
      name,
      barcode: product.barcode ?? '',
      unit,
      minLevel: product.minLevel ?? 0,
      retired,
    },
    numbers: ['minLevel'],
    schema: newProductInput,
    shared: ['unit'],
    onDone: onClose,
  })
  const [adjusted, setAdjusted] = useState(null)
  if (adjusted) {
    return (
      <AdjustmentDrawer
        product={product}
        level={adjusted}
        onClose={() => setAdjusted(null)}
      />
    )
  }

  return (
    <FormDrawer
      title={id ? t('products.named', { code }) : t('products.add')}
      form={form}
      onClose={onClose}
      after={
        id && (
          <>
            <ProductStock id={id} onAdjust={setAdjusted} />
            <ProductMovements id={id} unit={unit} />
          </>
        )
      }>
      <TextInput
        label={t('fields.code')}
        data-autofocus
        {...form.field('code')}
      />
      <TextInput label={t('fields.name')} {...form.field('name')} />
      <Group grow align="flex-start">
        <TextInput
          label={t('fields.unit')}
          description={t('products.unitHelp')}
          {...form.field('unit')}
        />
        <TextInput
          label={t('fields.minLevel')}
          description={t('products.minLevelHelp')}
          inputMode="decimal"
          {...form.field('minLevel')}
        />
      </Group>
      <TextInput
        label={t('fields.barcode')}
        description={t('products.barcodeHelp')}
        {...form.field('barcode')}
      />
      {id && <RetiredSwitch form={form} help={t('products.retiredHelp')} />}
    </FormDrawer>
  )
}
