import { Table } from '@mantine/core'
import { colors } from '#rules/theme.js'

export default function HeadRow({ headings }) {
  return (
    <Table.Thead>
      <Table.Tr>
        {headings.map(({ title, ...style }) => (
          <Table.Th
            key={title}
            bg={colors.card}
            c={colors.heading}
            fw={600}
            {...style}>
            {title}
          </Table.Th>
        ))}
      </Table.Tr>
    </Table.Thead>
  )
}
