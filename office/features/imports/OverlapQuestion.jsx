import { Group, Radio, Stack, Table } from '@mantine/core'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'
import { counted, formatNumber, formatTime } from '../../utils/format.js'
import RowsTable from './RowsTable.jsx'

const headings = [
  { title: t('fields.pressCode') },
  { title: t('imports.overlaps.shifts') },
  { title: t('imports.overlaps.inFile'), ta: 'right' },
  { title: t('imports.overlaps.recorded'), ta: 'right' },
]

export default function OverlapQuestion({
  job: { options, preview, setOptions },
}) {
  const found = counted('imports.overlaps.found', preview.overlapping)
  return (
    <Stack gap="sm">
      <Notice kind="warning">{found}</Notice>
      <Radio.Group
        label={t('imports.overlaps.question')}
        value={String(options.skipOverlaps)}
        onChange={(answer) => setOptions({ skipOverlaps: answer === 'true' })}>
        <Group gap="xl" mt="xs">
          <Radio value="true" label={t('imports.overlaps.skip')} />
          <Radio value="false" label={t('imports.overlaps.add')} />
        </Group>
      </Radio.Group>
      <RowsTable label={found} headings={headings}>
        {preview.overlaps.map(
          ({ row, pressCode, from, to, cures, recorded }) => (
            <Table.Tr key={row}>
              <Table.Td c="dimmed">{row}</Table.Td>
              <Table.Td>{pressCode}</Table.Td>
              <Table.Td>{`${formatTime(from)} – ${formatTime(to)}`}</Table.Td>
              <Table.Td ta="right">{formatNumber(cures)}</Table.Td>
              <Table.Td ta="right">{formatNumber(recorded)}</Table.Td>
            </Table.Tr>
          )
        )}
      </RowsTable>
    </Stack>
  )
}
