import { Button, Stack, Table } from '@mantine/core'
import { importColumns } from '#rules/imports.js'
import Notice from '../../components/Notice.jsx'
import StickyFoot from '../../components/StickyFoot.jsx'
import { t } from '../../services/words.js'
import ColumnRow from './ColumnRow.jsx'
import HeadRow from './HeadRow.jsx'
import ProblemList from './ProblemList.jsx'
import ReadingOptions from './ReadingOptions.jsx'

const headings = [
  { title: t('imports.columns.field'), w: '24%' },
  { title: t('imports.columns.source'), w: '32%' },
  { title: t('imports.columns.examples') },
]

export default function ColumnsStep({ job }) {
  const { layout } = job.preview
  const fitsNoColumn = layout && !Object.values(layout.columns).some(Boolean)
  return (
    <Stack gap="lg">
      <ReadingOptions job={job} />
      <Notice>{job.reading.error?.message}</Notice>
      <Notice kind="warning">
        {fitsNoColumn &&
          t('imports.columns.noneFits', {
            kind: t(`imports.kinds.${job.kind}`),
          })}
      </Notice>
      {layout ? (
        <Table.ScrollContainer minWidth={600} type="native">
          <Table layout="fixed" verticalSpacing={10}>
            <HeadRow headings={headings} />
            <Table.Tbody>
              {Object.keys(importColumns[job.kind]).map((field) => (
                <ColumnRow key={field} job={job} field={field} />
              ))}
            </Table.Tbody>
          </Table>
        </Table.ScrollContainer>
      ) : (
        <ProblemList {...job.preview} />
      )}
      <StickyFoot>
        <Button variant="default" onClick={job.startAgain}>
          {t('imports.file.another')}
        </Button>
        <Button ml="auto" onClick={() => job.setStep('preview')}>
          {t('imports.columns.next')}
        </Button>
      </StickyFoot>
    </Stack>
  )
}
