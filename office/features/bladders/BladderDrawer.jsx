import { TextInput } from '@mantine/core'
import { useState } from 'react'
import { newBladderInput } from '#rules/schemas/presses.js'
import FormDrawer from '../../components/FormDrawer.jsx'
import useRecordForm from '../../hooks/useRecordForm.js'
import { t } from '../../services/words.js'
import CorrectionButtons from './CorrectionButtons.jsx'
import CorrectionDrawer from './CorrectionDrawer.jsx'
import SizeAndLimit from './SizeAndLimit.jsx'

export default function BladderDrawer({ record: bladder, onClose }) {
  const { code = '', size = '', cureLimit = '' } = bladder
  const form = useRecordForm({
    path: '/bladders',
    id: bladder.id,
    defaults: { code, size, cureLimit, cureCount: 0 },
    numbers: ['cureLimit', 'cureCount'],
    schema: newBladderInput,
    shared: ['size', 'cureLimit'],
    onDone: onClose,
  })
  const [correction, setCorrection] = useState(null)
  if (correction) {
    return (
      <CorrectionDrawer bladder={bladder} kind={correction} onClose={onClose} />
    )
  }

  return (
    <FormDrawer
      title={bladder.id ? t('bladders.named', { code }) : t('bladders.add')}
      form={form}
      after={
        bladder.id && (
          <CorrectionButtons bladder={bladder} onChoose={setCorrection} />
        )
      }
      onClose={onClose}>
      <TextInput
        label={t('fields.code')}
        data-autofocus
        {...form.field('code')}
      />
      <SizeAndLimit form={form} />
      {!bladder.id && (
        <TextInput
          inputMode="numeric"
          label={t('fields.cureCount')}
          {...form.field('cureCount')}
        />
      )}
    </FormDrawer>
  )
}
