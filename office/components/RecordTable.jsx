import { Anchor, Card, Group, Table, TextInput } from '@mantine/core'
import { IconSearch } from '@tabler/icons-react'
import { importKinds } from '#rules/imports.js'
import useTable from '../hooks/useTable.js'
import { t } from '../services/words.js'
import EmptyState from './EmptyState.jsx'
import LoadState from './LoadState.jsx'
import Pager from './Pager.jsx'
import SortHeading from './SortHeading.jsx'

// The list at `path`, searched, sorted and paged by the server, with its words under `name`.
// Each column is `{ title, cell(record), sort?, align? }`. `children` are filter controls.
export default function RecordTable({
  name,
  path = `/${name}`,
  filters = {},
  columns,
  sorting,
  onOpen,
  children,
}) {
  const table = useTable(
    path,
    filters,
    sorting ?? { sort: columns[0].sort, order: 'asc' }
  )
  const records = table.query.isError ? undefined : table.query.data?.items
  const filter = Object.keys(filters).find((each) => filters[each])
  const emptyText = filter ? t('table.noneInView')[filter] : t(`${name}.empty`)

  // The first cell holds a button, so that a keyboard can open the row too.
  const drawCell = (record, { cell }, index) =>
    onOpen && index === 0 ? (
      <Anchor
        component="button"
        fw={600}
        fz="sm"
        ta="left"
        w="max-content"
        maw={240}
        style={{ overflowWrap: 'anywhere' }}>
        {cell(record)}
      </Anchor>
    ) : (
      cell(record)
    )

  return (
    <Card padding={0}>
      <Group p="md" gap="sm">
        <TextInput
          type="search"
          aria-label={t(`${name}.search`)}
          placeholder={t(`${name}.search`)}
          leftSection={<IconSearch aria-hidden size={16} />}
          maxLength={200}
          value={table.search}
          onChange={(event) => table.setSearch(event.target.value)}
          flex={1}
          miw={220}
          maw={380}
        />
        {children}
      </Group>
      <Table.ScrollContainer minWidth={600} type="native">
        <Table
          highlightOnHover={Boolean(onOpen)}
          className="record-table"
          aria-label={t(`menu.${name}`)}
          verticalSpacing={10}>
          <Table.Thead>
            <Table.Tr>
              {columns.map((column) => (
                <SortHeading key={column.title} column={column} table={table} />
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {records?.map((record, place) => (
              <Table.Tr
                key={record.id ?? place}
                onClick={() => onOpen?.(record)}
                style={onOpen && { cursor: 'pointer' }}>
                {columns.map((column, index) => (
                  <Table.Td key={column.title} ta={column.align}>
                    {drawCell(record, column, index)}
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {!records && <LoadState query={table.query} />}
      {records?.length === 0 && (
        <EmptyState
          isNarrowed={table.search || !emptyText}
          text={emptyText}
          importKind={!filter && importKinds.includes(name) && name}
        />
      )}
      <Pager table={table} p="md" />
    </Card>
  )
}
