import { Table, Text } from '@mantine/core'
import { importColumns } from '#rules/imports.js'
import { colors } from '#rules/theme.js'
import Notice from '../../components/Notice.jsx'
import Tag from '../../components/Tag.jsx'
import { t } from '../../services/words.js'
import {
  counted,
  formatFlag,
  formatNumber,
  formatTime,
} from '../../utils/format.js'
import RowsTable from './RowsTable.jsx'

const formats = {
  number: formatNumber,
  time: formatTime,
  flag: formatFlag,
  choice: (role) => t(`roles.${role}`),
}

const alignmentOf = (type) => (type === 'number' ? 'right' : undefined)

function Value({ field, type, before, after }) {
  const shown = (record) =>
    record[field] == null ? null : (formats[type] ?? String)(record[field])
  if (!before || shown(before) === shown(after)) return shown(after)
  const empty = t('common.none')
  return (
    <>
      <Text span inherit c="dimmed">
        {shown(before) ?? empty} →
      </Text>{' '}
      <Text span inherit fw={600} c={colors.amber}>
        {shown(after) ?? empty}
      </Text>
    </>
  )
}

export default function ChangeList({ kind, preview }) {
  const { samples, created, updated, layout } = preview
  if (samples.length === 0) {
    return (
      <Notice kind="info">
        {t(`imports.preview.${layout.rowCount ? 'nothing' : 'noRows'}`)}
      </Notice>
    )
  }
  const fields = Object.entries(importColumns[kind])
  const more = created + updated - samples.length
  const headings = [
    { title: t('imports.preview.action'), w: 90 },
    ...fields.map(([field, { type }]) => ({
      title: t(`fields.${field}`),
      ta: alignmentOf(type),
    })),
  ]

  return (
    <RowsTable label={t('imports.steps.preview')} headings={headings}>
      {samples.map(({ row, before, after }) => (
        <Table.Tr key={row}>
          <Table.Td c="dimmed">{row}</Table.Td>
          <Table.Td>
            <Tag color={before ? colors.amber : colors.good}>
              {t(`imports.preview.${before ? 'change' : 'add'}`)}
            </Tag>
          </Table.Td>
          {fields.map(([field, { type }]) => (
            <Table.Td
              key={field}
              ta={alignmentOf(type)}
              style={type === 'code' ? { whiteSpace: 'nowrap' } : undefined}>
              <Value field={field} type={type} before={before} after={after} />
            </Table.Td>
          ))}
        </Table.Tr>
      ))}
      {more > 0 && (
        <Table.Tr>
          <Table.Td colSpan={headings.length + 1} c="dimmed" ta="center">
            {counted('imports.preview.more', more)}
          </Table.Td>
        </Table.Tr>
      )}
    </RowsTable>
  )
}
