import { Switch } from '@mantine/core'
import { t } from '../services/words.js'

export default function RetiredSwitch({ form, help }) {
  return (
    <Switch
      label={t('fields.retired')}
      description={help}
      {...form.field('retired', { type: 'checkbox' })}
    />
  )
}
