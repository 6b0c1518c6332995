import Button from '../../../components/Button'
import Choices from '../../../components/Choices'
import Dialog from '../../../components/Dialog'
import { t } from '../../../contexts/language'
import { shiftLabel, shiftNumbers } from './labels'

export default function ShiftDialog({ filter, scope, onChoose, onClose }) {
  const title = t('dashboard.filters.shifts')
  const shifts = shiftNumbers(scope ?? { shiftCount: filter.shift })
  return (
    <Dialog title={title} onClose={onClose}>
      <Choices
        label={title}
        columns={2}
        options={[undefined, ...shifts].map((value) => ({
          value,
          label: shiftLabel(value),
        }))}
        value={filter.shift}
        onChange={(shift) => onChoose({ ...filter, shift })}
      />
      <Button kind="outline" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  )
}
