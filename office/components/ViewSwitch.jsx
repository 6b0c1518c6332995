import { SegmentedControl } from '@mantine/core'
import { t } from '../services/words.js'
import { optionsOf } from '../utils/optionsOf.js'

// Chooses between the records in use and one of `flags`, as a table's filters.
export default function ViewSwitch({ flags, filters, onChange }) {
  return (
    <SegmentedControl
      aria-label={t('table.show')}
      data={optionsOf('table.views', ['current', ...flags])}
      value={flags.find((flag) => filters[flag]) ?? 'current'}
      onChange={(view) => onChange(view === 'current' ? {} : { [view]: true })}
    />
  )
}
