import { Table } from '@mantine/core'
import { t } from '../../services/words.js'
import HeadRow from './HeadRow.jsx'

// A table about a file's rows, which scrolls so that the buttons below stay in view.
export default function RowsTable({ label, headings, children }) {
  return (
    <Table.ScrollContainer
      role="region"
      aria-label={label}
      tabIndex={0}
      minWidth={600}
      maxHeight={300}
      type="native">
      <Table stickyHeader verticalSpacing={8}>
        <HeadRow
          headings={[{ title: t('imports.preview.row'), w: 56 }, ...headings]}
        />
        <Table.Tbody>{children}</Table.Tbody>
      </Table>
    </Table.ScrollContainer>
  )
}
