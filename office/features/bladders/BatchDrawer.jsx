import { NumberInput, TextInput } from '@mantine/core'
import { batchCodes } from '#rules/bladders.js'
import { bladderBatchInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import Notice from '../../components/Notice.jsx'
import useApiForm from '../../hooks/useApiForm.js'
import { api } from '../../services/api.js'
import { announceChange } from '../../services/saveRecord.js'
import { t } from '../../services/words.js'
import SizeAndLimit from './SizeAndLimit.jsx'

const numbering = bladderBatchInput.pick({ firstCode: true, quantity: true })

const rangeOf = (codes) => ({
  count: codes.length,
  first: codes[0],
  last: codes.at(-1),
})

export default function BatchDrawer({ onClose }) {
  const form = useApiForm({
    defaults: { firstCode: '', quantity: 20, size: '', cureLimit: '' },
    schema: bladderBatchInput,
    async save(input) {
      const { codes } = await api.post('/bladders/batch', input)
      announceChange(t('bladders.batch.done', rangeOf(codes)))
      onClose()
    },
  })
  const batch = numbering.safeParse(form.values).data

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
      <NumberInput
        label={t('bladders.batch.quantity')}
        hideControls
        allowDecimal={false}
        {...form.field('quantity')}
      />
      <SizeAndLimit form={form} />
      <Notice kind="info">
        {batch && t('bladders.batch.preview', rangeOf(batchCodes(batch)))}
      </Notice>
    </FormDrawer>
  )
}
