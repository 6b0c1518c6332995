import { Paper, Stack, Text } from '@mantine/core'
import { IconFileSpreadsheet } from '@tabler/icons-react'
import { useState } from 'react'
import { useDropzone } from 'react-dropzone'
import { importLimits } from '#rules/imports.js'
import { colors, radii } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'
import { formatNumber } from '../../utils/format.js'
import ProgressBar from './ProgressBar.jsx'

const megabytes = importLimits.bytes / 2 ** 20

export default function FileDrop({ job }) {
  const [problem, setProblem] = useState(null)
  const rows = formatNumber(importLimits.rows[job.kind])

  // A copy, so that what is imported is what was previewed, even if Excel saves the file again.
  async function take([file]) {
    setProblem(null)
    try {
      job.chooseFile(new File([await file.arrayBuffer()], file.name))
    } catch {
      setProblem(t('imports.file.unreadable'))
    }
  }

  const { getRootProps, getInputProps, isDragActive } = useDropzone({
    multiple: false,
    maxSize: importLimits.bytes,
    disabled: job.reading.isPending,
    onDropAccepted: take,
    onDropRejected: () => setProblem(t('imports.file.rejected', { megabytes })),
  })

  return (
    <>
      <input {...getInputProps({ hidden: true })} />
      <Paper
        {...getRootProps({ role: job.reading.isPending ? 'group' : 'button' })}
        className="mantine-focus-auto"
        p="md"
        radius={radii.card}
        bg={isDragActive ? colors.raised : colors.canvas}
        bd={`1px dashed ${isDragActive ? colors.actionText : colors.outline}`}
        style={{ cursor: 'pointer' }}>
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
      </Paper>
      <Notice>{problem ?? job.reading.error?.message}</Notice>
    </>
  )
}
