import { Button, Center, Stack } from '@mantine/core'
import { colors } from '#rules/theme.js'
import LoadState from '../../components/LoadState.jsx'
import Notice from '../../components/Notice.jsx'
import StickyFoot from '../../components/StickyFoot.jsx'
import { t } from '../../services/words.js'
import { counted } from '../../utils/format.js'
import ChangeList from './ChangeList.jsx'
import Counters from './Counters.jsx'
import InviteOption from './InviteOption.jsx'
import OverlapQuestion from './OverlapQuestion.jsx'
import ProblemList from './ProblemList.jsx'
import ProgressBar from './ProgressBar.jsx'
import ReadingOptions from './ReadingOptions.jsx'
import StockOptions from './StockOptions.jsx'

function Findings({ job: { kind, preview, progress, reading, setOptions } }) {
  if (reading.isPending) {
    return (
      <Center h={200}>
        <ProgressBar progress={progress} lastPhase="comparing" />
      </Center>
    )
  }
  if (reading.error) {
    return <LoadState query={{ error: reading.error, refetch: setOptions }} />
  }
  if (preview.problems.length > 0) return <ProblemList {...preview} />
  const { totalRow } = preview.layout
  return (
    <>
      <Counters counts={preview} titles="imports.preview" />
      <Notice kind="info">
        {totalRow && t('imports.preview.totalRow', { row: totalRow })}
      </Notice>
      <Notice kind="warning">
        {preview.superseded > 0 &&
          counted('imports.stock.superseded', preview.superseded)}
      </Notice>
      <ChangeList kind={kind} preview={preview} />
    </>
  )
}

export default function PreviewStep({ job }) {
  const { problems, layout, overlapping } = job.preview
  const rowCount = layout?.rowCount ?? 0
  const isSettled = !overlapping || 'skipOverlaps' in job.options
  const isReady = job.reading.isSuccess && problems.length === 0 && isSettled
  return (
    <Stack gap="lg">
      <ReadingOptions job={job} />
      {job.kind === 'stock' && <StockOptions job={job} />}
      {job.kind === 'users' && <InviteOption job={job} />}
      {overlapping && <OverlapQuestion job={job} />}
      <Findings job={job} />
      <StickyFoot>
        {layout && (
          <Button variant="default" onClick={() => job.setStep('columns')}>
            {t('imports.columns.open')}
          </Button>
        )}
        <Button variant="default" onClick={job.startAgain}>
          {t('imports.file.another')}
        </Button>
        {rowCount > 0 && (
          <Button
            ml="auto"
            disabled={!isReady}
            bg={isReady ? undefined : colors.raised}
            onClick={job.save}>
            {overlapping && job.options.skipOverlaps
              ? t('imports.overlaps.submit')
              : counted('imports.preview.submit', rowCount)}
          </Button>
        )}
      </StickyFoot>
    </Stack>
  )
}
