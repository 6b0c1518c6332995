import { Select, SimpleGrid, TextInput } from '@mantine/core'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'

function evenStarts(firstStart, count) {
  const [hour, minute] = (firstStart || '06:00').split(':')
  return Array.from({ length: count }, (_, index) => {
    const startHour = (Number(hour) + (index * 24) / count) % 24
    return `${String(startHour).padStart(2, '0')}:${minute}`
  })
}

export default function ShiftFields({ form }) {
  const starts = form.values.shiftStarts
  return (
    <>
      <Select
        label={t('plant.shiftCount')}
        data={['1', '2', '3', '4']}
        value={String(starts.length)}
        onChange={(count) =>
          form.setFieldValue(
            'shiftStarts',
            evenStarts(starts[0], Number(count))
          )
        }
      />
      <SimpleGrid cols={2}>
        {starts.map((_start, index) => (
          <TextInput
            key={index}
            type="time"
            label={t('plant.shiftStart', { shift: index + 1 })}
            {...form.field(`shiftStarts.${index}`)}
          />
        ))}
      </SimpleGrid>
      <Notice>{form.errors.shiftStarts}</Notice>
    </>
  )
}
