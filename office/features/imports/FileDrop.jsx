import '@mantine/dropzone/styles.css'
import { Stack, Text } from '@mantine/core'
import { Dropzone } from '@mantine/dropzone'
import { IconFileSpreadsheet } from '@tabler/icons-react'
import { useState } from 'react'
import { importLimits } from '#rules/imports.js'
import { colors, radii } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import { formatNumber } from '../../services/format.js'
import { t } from '../../services/words.js'
import ProgressBar from './ProgressBar.jsx'

const megabytes = importLimits.bytes / 2 ** 20

export default function FileDrop({ kind, job }) {
  const [problem, setProblem] = useState(null)
  const rows = formatNumber(importLimits.rows[kind])

  // A copy, so that what is imported is what was previewed, even if Excel saves the file again.
  async function take([file]) {
    setProblem(null)
    try {
      job.chooseFile(kind, new File([await file.arrayBuffer()], file.name))
    } catch {
      setProblem(t('imports.file.unreadable'))
    }
  }

  return (
    <>
      <Dropzone
        multiple={false}
        maxSize={importLimits.bytes}
        disabled={job.reading.isPending}
        onDrop={take}
        onReject={() => setProblem(t('imports.file.rejected', { megabytes }))}
        inputProps={{ 'aria-label': t('imports.file.input') }}
        radius={radii.card}
        bd={`1px dashed ${colors.outline}`}>
        <Stack h={190} align="center" justify="center" gap={4} ta="center">
          {job.reading.isPending ? (
            <ProgressBar progress={job.progress} lastPhase="comparing" />
          ) : (
            <>
              <IconFileSpreadsheet
                aria-hidden
                size={48}
                stroke={1.3}
                color={colors.actionText}
              />
              <Text fw={600} mt="xs">
                {t('imports.file.drop')}
              </Text>
              <Text size="sm" c="dimmed">
                {t('imports.file.limits', { megabytes, rows })}
              </Text>
            </>
          )}
        </Stack>
      </Dropzone>
      <Notice>{problem ?? job.reading.error?.message}</Notice>
    </>
  )
}
