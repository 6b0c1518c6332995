import { Group, Select } from '@mantine/core'
import {
  dateStyles,
  encodings,
  importColumns,
  numberStyles,
} from '#rules/imports.js'
import { t } from '../../services/words.js'
import { optionsOf } from '../../utils/optionsOf.js'

const rowNumbers = Array.from({ length: 50 }, (_, index) => String(index + 1))

// How the file is read. Only the choices that bear on this file are shown.
export default function ReadingOptions({ job }) {
  const { kind, options, preview, setOptions } = job
  const { sheet, sheets, headerRow } = preview.layout ?? {}
  const types = Object.values(importColumns[kind]).map(({ type }) => type)

  const choice = (name, data, value, changesFor, width = 250) => (
    <Select
      label={t(`imports.options.${name}`)}
      data={data}
      value={value}
      onChange={(chosen) => setOptions(changesFor(chosen))}
      flex="1 1 130px"
      maw={width}
    />
  )
  const styleChoice = (name, styles) =>
    choice(
      name,
      optionsOf('imports.styles', ['auto', ...styles]),
      options[name] ?? 'auto',
      (style) => ({
        [name]: style === 'auto' ? undefined : style,
      })
    )

  return (
    <Group gap="md">
      {sheets
        ? choice('sheet', sheets, options.sheet ?? sheet, (chosen) => ({
            sheet: chosen,
            headerRow: undefined,
            columns: {},
          }))
        : choice(
            'encoding',
            optionsOf('imports.encodings', encodings),
            options.encoding ?? encodings[0],
            (encoding) => ({ encoding })
          )}
      {headerRow &&
        choice(
          'headerRow',
          rowNumbers,
          String(options.headerRow ?? headerRow),
          (chosen) => ({ headerRow: chosen, columns: {} }),
          130
        )}
      {types.includes('number') && styleChoice('numberStyle', numberStyles)}
      {types.includes('time') && styleChoice('dateStyle', dateStyles)}
    </Group>
  )
}
