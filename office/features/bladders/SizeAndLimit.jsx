import { Autocomplete, TextInput } from '@mantine/core'
import { t } from '../../services/words.js'
import useSpares from './useSpares.js'

export default function SizeAndLimit({ form }) {
  const sizes = useSpares().map(({ size }) => size)
  return (
    <>
      <Autocomplete
        label={t('fields.size')}
        data={sizes}
        {...form.field('size')}
      />
      <TextInput
        inputMode="numeric"
        label={t('fields.cureLimit')}
        {...form.field('cureLimit')}
      />
    </>
  )
}
