import { mapValues } from 'es-toolkit'
import { columnLetters, importColumns } from '#rules/imports.js'
import { headingKey, isFilled } from './findHeader.js'

// Gives, for each field of the kind, the number of its column or null.
export function matchColumns(table, { kind, options, problems }) {
  const { headings, headerRow, body } = table
  const keys = headings.map(headingKey)
  const numbersOf = (name) =>
    keys.flatMap((key, index) => (key === headingKey(name) ? index + 1 : []))
  const holdsValues = (number) =>
    body.some(({ cells }) => isFilled(cells[number - 1]))

  function candidatesFor(field, aliases, chosen) {
    if (typeof chosen === 'string') return numbersOf(chosen)
    if (chosen) return chosen <= headings.length ? [chosen] : []
    if (chosen === null) return []
    // Another product's unused column must not blank what the plant has.
    const byAlias = aliases.map((alias) => numbersOf(alias).filter(holdsValues))
    return [numbersOf(field), ...byAlias].find(({ length }) => length) ?? []
  }

  return mapValues(importColumns[kind], ({ aliases, presence }, field) => {
    if (options.values?.[field]) return null
    const chosen = options.columns?.[field]
    const numbers = candidatesFor(field, aliases, chosen)
    if (numbers.length === 1) return numbers[0]
    if (numbers.length > 1) {
      const columns = numbers.map(columnLetters).join(', ')
      problems.add(headerRow, field, 'column_twice', { columns })
    } else if (chosen || presence === 'needed') {
      problems.add(headerRow, field, 'no_column', { name: chosen ?? field })
    }
    return null
  })
}
