import { Table } from '@mantine/core'

export default function HeadRow({ headings }) {
  return (
    <Table.Thead>
      <Table.Tr>
        {headings.map(({ title, ...style }) => (
          <Table.Th key={title} {...style}>
            {title}
          </Table.Th>
        ))}
      </Table.Tr>
    </Table.Thead>
  )
}
