import { Checkbox, SimpleGrid, TextInput } from '@mantine/core'
import { useDebouncedCallback } from '@mantine/hooks'
import dayjs from 'dayjs'
import { t } from '../../services/words.js'
import { counted, formatTime } from '../../utils/format.js'

export default function StockOptions({ job }) {
  const { options, preview, reading, setOptions } = job
  const setTime = useDebouncedCallback(
    (typed) => setOptions({ asOf: dayjs(typed).toJSON() ?? undefined }),
    500
  )
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} maw={808}>
      <TextInput
        type="datetime-local"
        label={t('imports.stock.asOf')}
        description={
          preview.asOf
            ? t('imports.stock.dated', { time: formatTime(preview.asOf) })
            : t('imports.stock.now')
        }
        inputWrapperOrder={['label', 'input', 'description', 'error']}
        defaultValue={
          options.asOf && dayjs(options.asOf).format('YYYY-MM-DDTHH:mm')
        }
        onChange={(event) => setTime(event.target.value)}
        onBlur={() => setTime.flush()}
        error={Boolean(reading.error?.fields?.asOf)}
      />
      <Checkbox
        mt={{ md: 32 }}
        label={t('imports.stock.addLocations')}
        description={
          preview.newLocations > 0 &&
          counted('imports.stock.newLocations', preview.newLocations)
        }
        checked={options.addLocations ?? false}
        onChange={(event) => setOptions({ addLocations: event.target.checked })}
      />
    </SimpleGrid>
  )
}
