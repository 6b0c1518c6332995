import { StyleSheet } from 'react-native'
import Button from '../../../components/Button'
import Card from '../../../components/Card'
import Section from '../../../components/Section'
import Text from '../../../components/Text'
import { t } from '../../../contexts/language'
import { colors, space } from '../../../styles/theme'
import TableRow from './TableRow'

const ROWS_WHEN_FOLDED = 10

// A plant may have thousands of presses, so all tables are lines of one list.
export const linesOf = (document, unfolded) =>
  document.tables.flatMap((table) => {
    const { title, rows, columns } = table
    const shown = unfolded.includes(title)
      ? rows
      : rows.slice(0, ROWS_WHEN_FOLDED)
    const highest = Math.max(...rows.map((row) => row[columns[1]]))
    return [
      { type: 'heading' },
      ...shown.map((row, index) => ({
        type: 'row',
        row,
        highest,
        isFirst: index === 0,
        isLast: index === shown.length - 1,
      })),
      rows.length === 0 && { type: 'none' },
      shown.length < rows.length && { type: 'more' },
    ]
      .filter(Boolean)
      .map((line, index) => ({
        ...line,
        id: `${title} ${index}`,
        document,
        table,
      }))
  })

export default function DocumentLine({ line, onUnfold }) {
  const { type, table } = line
  if (type === 'row') return <TableRow {...line} />
  if (type === 'heading') {
    const isFirst = table === line.document.tables[0]
    return (
      <Section
        title={table.title}
        style={[styles.heading, isFirst && styles.first]}
      />
    )
  }
  if (type === 'more') {
    return (
      <Button
        kind="link"
        label={t('reports.showAll', { rows: table.rows.length })}
        onPress={() => onUnfold(table)}
      />
    )
  }
  return (
    <Card>
      <Text color={colors.muted}>{table.none}</Text>
    </Card>
  )
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  first: { paddingTop: space.xs },
})
