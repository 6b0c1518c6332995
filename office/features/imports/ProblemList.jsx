import { Stack, Table } from '@mantine/core'
import { columnLetters } from '#rules/imports.js'
import Notice from '../../components/Notice.jsx'
import { t } from '../../services/words.js'
import { counted } from '../../utils/format.js'
import RowsTable from './RowsTable.jsx'

const headings = [
  { title: t('imports.problems.column'), w: 200 },
  { title: t('imports.problems.cause') },
]

// As the admin finds it in their own file, where it is in the file.
function columnName(field, layout) {
  const number = layout?.columns[field]
  return number
    ? `${columnLetters(number)} · ${layout.headings[number - 1]}`
    : t(`fields.${field}`, { defaultValue: '' })
}

export default function ProblemList({ problems, hasMoreProblems, layout }) {
  if (!problems[0].row && problems.length === 1)
    return <Notice>{problems[0].message}</Notice>
  const howMany = counted(
    `imports.problems.${hasMoreProblems ? 'many' : 'count'}`,
    problems.length
  )
  return (
    <Stack gap="sm">
      <Notice>{t('imports.problems.advice', { problems: howMany })}</Notice>
      <RowsTable label={howMany} headings={headings}>
        {problems.map(({ row, column, message }, index) => (
          <Table.Tr key={index}>
            <Table.Td>{row}</Table.Td>
            <Table.Td fw={600}>{columnName(column, layout)}</Table.Td>
            <Table.Td>{message}</Table.Td>
          </Table.Tr>
        ))}
      </RowsTable>
    </Stack>
  )
}
