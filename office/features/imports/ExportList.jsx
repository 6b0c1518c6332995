import { Card, Divider, Group, Text, TextInput } from '@mantine/core'
import dayjs from 'dayjs'
import { Fragment, useState } from 'react'
import { fileFormats, importKinds } from '#rules/imports.js'
import { t } from '../../services/words.js'
import DownloadButton from './DownloadButton.jsx'
import KindLabel from './KindLabel.jsx'

const dateOf = (day) => day.format('YYYY-MM-DD')

export default function ExportList() {
  const [today] = useState(() => dayjs())
  const [dates, setDates] = useState({
    from: dateOf(today.subtract(6, 'day')),
    to: dateOf(today),
  })

  const dateInputs = ['from', 'to'].map((end) => (
    <TextInput
      key={end}
      type="date"
      aria-label={t(`imports.export.${end}`)}
      leftSection={<Text size="xs">{t(`imports.export.${end}`)}</Text>}
      leftSectionWidth={48}
      w={180}
      value={dates[end] ?? ''}
      onChange={(event) =>
        setDates({ ...dates, [end]: event.target.value || undefined })
      }
    />
  ))

  return (
    <Card>
      <Text size="sm" c="dimmed">
        {t('imports.export.intro')}
      </Text>
      {importKinds.map((kind) => (
        <Fragment key={kind}>
          <Divider my="sm" />
          <Group justify="space-between">
            <KindLabel kind={kind} />
            <Group gap="sm">
              {fileFormats.map((format) => (
                <DownloadButton
                  key={format}
                  path={`/exports/${kind}`}
                  params={{ format, ...(kind === 'cures' && dates) }}
                  name={`${kind}-${dateOf(today)}.${format}`}
                  aria-label={t('imports.export.download', {
                    kind: t(`imports.kinds.${kind}`),
                    format: t(`imports.formats.${format}`),
                  })}>
                  {t(`imports.formats.${format}`)}
                </DownloadButton>
              ))}
            </Group>
          </Group>
          {kind === 'cures' && (
            <Group gap="sm" justify="flex-end" mt="xs">
              <Text size="sm" c="dimmed">
                {t('imports.export.days')}
              </Text>
              {dateInputs}
            </Group>
          )}
        </Fragment>
      ))}
    </Card>
  )
}
