import { SegmentedControl } from '@mantine/core'
import { t } from '../../services/words.js'

// Chooses between the records in use and one of `flags`, as a table's filters.
export default function ViewSwitch({ flags, filters, onChange }) {
  return (
    <SegmentedControl
      aria-label={t('stock.show')}
      data={['current', ...flags].map((value) => ({
        value,
        label: t(`stock.views.${value}`),
      }))}
      value={flags.find((flag) => filters[flag]) ?? 'current'}
      onChange={(view) => onChange(view === 'current' ? {} : { [view]: true })}
    />
  )
}
