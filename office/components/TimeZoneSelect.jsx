import { Select } from '@mantine/core'
import { t } from '../services/words.js'

export default function TimeZoneSelect(props) {
  const zones = [
    ...new Set([props.value, 'UTC', ...Intl.supportedValuesOf('timeZone')]),
  ].sort()
  return (
    <Select label={t('fields.timeZone')} data={zones} searchable {...props} />
  )
}
