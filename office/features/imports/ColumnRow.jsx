import { Select, Table, Text, TextInput } from '@mantine/core'
import { useDebouncedCallback } from '@mantine/hooks'
import { columnLetters, importColumns } from '#rules/imports.js'
import { t } from '../../services/words.js'
import { isColumnProblem } from './useImport.js'

export default function ColumnRow({ job, field }) {
  const { kind, options, preview, setOptions } = job
  const { headings, examples, columns } = preview.layout
  const label = t(`fields.${field}`)
  const number = { ...columns, ...options.columns }[field]
  const fixedValue = options.values?.[field]
  const isFixed = fixedValue !== undefined
  const problem = preview.problems.find(
    (each) => each.column === field && isColumnProblem(each)
  )

  const setSource = (column, value) =>
    setOptions({
      columns: { ...options.columns, [field]: column },
      values: { ...options.values, [field]: value },
    })
  const setFixedValue = useDebouncedCallback(
    (value) => setSource(null, value),
    {
      delay: 500,
      flushOnUnmount: true,
    }
  )

  const sources = [
    { value: 'none', label: t('imports.columns.none') },
    { value: 'fixed', label: t('imports.columns.fixed') },
    ...headings.map((heading, index) => ({
      value: String(index + 1),
      label: `${columnLetters(index + 1)} · ${heading}`,
    })),
  ]

  return (
    <Table.Tr>
      <Table.Th scope="row" fw={600}>
        {label}
        {importColumns[kind][field].presence === 'optional' && (
          <Text span size="xs" c="dimmed" ml={6}>
            {t('imports.optional')}
          </Text>
        )}
      </Table.Th>
      <Table.Td>
        <Select
          aria-label={label}
          data={sources}
          value={isFixed ? 'fixed' : String(number ?? 'none')}
          onChange={(source) =>
            setSource(
              Number(source) || null,
              source === 'fixed' ? '' : undefined
            )
          }
          error={
            problem &&
            !number &&
            !isFixed &&
            t(`imports.columns.${problem.code}`)
          }
        />
      </Table.Td>
      <Table.Td>
        {isFixed ? (
          <TextInput
            aria-label={t('imports.columns.fixedFor', { field: label })}
            defaultValue={fixedValue}
            onChange={(event) => setFixedValue(event.target.value)}
            maxLength={200}
            maw={250}
          />
        ) : (
          <Text size="sm" c="dimmed" truncate>
            {examples[number - 1]?.join('  ·  ')}
          </Text>
        )}
      </Table.Td>
    </Table.Tr>
  )
}
