import { Group, Table, UnstyledButton } from '@mantine/core'
import {
  IconChevronDown,
  IconChevronUp,
  IconSelector,
} from '@tabler/icons-react'

const directions = {
  asc: ['ascending', IconChevronUp],
  desc: ['descending', IconChevronDown],
}

export default function SortHeading({ column: { title, sort, align }, table }) {
  const isSorted = sort && sort === table.sorting.sort
  const [ariaSort, Icon] = isSorted
    ? directions[table.sorting.order]
    : [undefined, IconSelector]
  return (
    <Table.Th aria-sort={ariaSort} ta={align}>
      {sort ? (
        <UnstyledButton fz="sm" onClick={() => table.sortBy(sort)}>
          <Group component="span" gap={4} wrap="nowrap">
            {title}
            <Icon aria-hidden size={14} />
          </Group>
        </UnstyledButton>
      ) : (
        title
      )}
    </Table.Th>
  )
}
