import { TextInput } from '@mantine/core'
import { batchCodes } from '#rules/bladders.js'
import { bladderBatchInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import Notice from '../../components/Notice.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { api } from '../../services/api.js'
import { queryClient } from '../../services/queryClient.js'
import { t } from '../../services/words.js'
import { readNumber } from '../../utils/readNumber.js'
import SizeAndLimit from './SizeAndLimit.jsx'

const numbering = bladderBatchInput.pick({ firstCode: true, quantity: true })

const rangeOf = (codes) => ({
  count: codes.length,
  first: codes[0],
  last: codes.at(-1),
})

export default function BatchDrawer({ onRegistered, onClose }) {
  const form = useApiForm({
    defaults: { firstCode: '', quantity: '20', size: '', cureLimit: '' },
    numbers: ['quantity', 'cureLimit'],
    schema: bladderBatchInput,
    async save(input) {
      const { codes } = await api.post('/bladders/batch', input)
      queryClient.invalidateQueries()
      onRegistered(rangeOf(codes))
      onClose()
    },
  })
  const batch = numbering.safeParse({
    ...form.values,
    quantity: readNumber(form.values.quantity).number,
  }).data

  return (
    <FormDrawer
      title={t('bladders.batch.add')}
      form={form}
      saveLabel={t('bladders.batch.save')}
      onClose={onClose}>
      <TextInput
        label={t('bladders.batch.firstCode')}
        description={t('bladders.batch.firstCodeHelp')}
        data-autofocus
        {...form.field('firstCode')}
      />
      <TextInput
        label={t('fields.quantity')}
        inputMode="numeric"
        {...form.field('quantity')}
      />
      <SizeAndLimit form={form} />
      <Notice kind="info">
        {batch && t('bladders.batch.preview', rangeOf(batchCodes(batch)))}
      </Notice>
    </FormDrawer>
  )
}
