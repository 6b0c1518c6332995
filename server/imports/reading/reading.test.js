import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import iconv from 'iconv-lite'
import { DateTime } from 'luxon'
import writeExcelFile from 'write-excel-file/node'
import { toCsv } from '#rules/csv.js'
import { importLimits } from '#rules/imports.js'
import { isoTime } from '#rules/time.js'
import { lines, workbookOf } from '#test/imports.js'
import fc from '#test/properties.js'
import { createProblems } from '../problems.js'
import { matchColumns } from './matchColumns.js'
import { readRecords } from './readRecords.js'
import { readTable } from './readTable.js'
import { unpackWorkbook } from './unpackWorkbook.js'

// Gives each row's values, or else each problem as "row column code".
async function read(kind, content, options = {}) {
  const job = {
    kind,
    options,
    bytes: Buffer.from(content),
    timeZone: 'Europe/Berlin',
    problems: createProblems(),
    progress() {},
  }
  try {
    const table = await readTable(job)
    const records = readRecords(table, matchColumns(table, job), job)
    job.problems.refuseIfAny()
    return records.map(({ values }) => Object.values(values))
  } catch (error) {
    if (!error.body) throw error
    return error.body.problems.map(({ row, column, code }) =>
      [row, column, code].filter(Boolean).join(' ')
    )
  }
}

const header = ['code', 'name', 'minLevel']
const seals = [
  ['0081', 'Junta tórica, 3" – €', 2400.5],
  ['SE-2', 'Clamp seal; wide', 6],
]

async function workbookWith(from, to) {
  const parts = unzipSync(await workbookOf([header, ['A', 'Seal', 77]]))
  const path = 'xl/worksheets/sheet1.xml'
  const xml = strFromU8(parts[path])
  assert.match(xml, from)
  return zipSync({ ...parts, [path]: strToU8(xml.replace(from, to)) })
}

describe('reading a file', () => {
  const plain = lines(
    'code,name,minLevel',
    '0081,"Junta tórica, 3"" – €",2400.5',
    'SE-2,Clamp seal; wide,6'
  )
  const savings = {
    commas: plain,
    'old Mac line ends': plain.replaceAll('\n', '\r'),
    'accents apart from their letters': plain.normalize('NFD'),
    'a separator after each row': plain.replaceAll('\n', ',\n'),
    'a code as a formula': plain.replace('0081', '="0081"'),
    'spaces after separators': plain.replace(',"', ',  "'),
    'padding and unseen marks': plain.replace('SE-2', '\u200bSE-2\0\0'),
    'semicolons, a BOM and decimal commas':
      '\ufeffsep=;\r\ncode;name;minLevel\r\n0081;"Junta tórica, 3"" – €";2.400,5\nSE-2;"Clamp seal; wide";6\r\n;;',
    'tabs and a wrapped cell':
      'code\tname\tminLevel\n0081\tJunta tórica, 3" – €\t2\u202f400,50\nSE-2\t"Clamp seal;\r\nwide"\t6',
    'a title, pages, other columns and a total': lines(
      'Seals; by code; all stores',
      '',
      ' MIN_LEVEL,Buyer,Item name,Item No.',
      '----,----,----,----',
      '"2,400.50",Eva," Junta tórica, 3"" – €", 0081',
      ' MIN_LEVEL,Buyer,Item name,Item No.',
      '6,,Clamp seal; wide,SE-2 ',
      '"2,406.50",,,Total'
    ),
  }
  for (const [way, text] of Object.entries(savings)) {
    it(`gives the same rows with ${way}`, async () => {
      assert.deepEqual(await read('products', text), seals)
    })
  }

  it('names text in another encoding, and reads it once that is chosen', async () => {
    const problems = {
      'windows-1252': '2 name wrong_encoding',
      'utf-16': '1 not_text',
    }
    for (const [encoding, problem] of Object.entries(problems)) {
      const bytes = iconv.encode(plain, encoding)
      assert.deepEqual(await read('products', bytes), [problem])
      assert.deepEqual(await read('products', bytes, { encoding }), seals)
    }
  })

  it('takes columns matched by hand, and one value for every row', async () => {
    const text = lines('Artikelliste', 'Nr;Text;name;Min', '7;Ring;x;1,5')
    assert.deepEqual(await read('products', text), ['2 code no_column'])
    const options = {
      columns: { code: 'NR', name: 2, minLevel: 4 },
      values: { unit: 'pc' },
    }
    assert.deepEqual(await read('products', text, options), [
      ['7', 'Ring', 'pc', 1.5],
    ])
  })

  const damage = {
    '3 barcode lost_digits': 'code,barcode\n\nA,4.01E+12',
    '1 name column_twice': 'code,name,Name\nA,x,y',
    '3 too_many_values': 'code,name,barcode\nA,Ring,\nB,Seal, wide,',
    '2 open_quote': 'code,name\nA,"Ring\nB,Seal',
    '2 name spreadsheet_error': 'code,name\nA,#REF!',
    no_header: '\n \n',
  }
  for (const [problem, text] of Object.entries(damage)) {
    it(`reports "${problem}"`, async () => {
      assert.deepEqual(await read('products', text), [problem])
    })
  }

  it('gives back any text that an export guarded', () =>
    fc.assert(
      fc.asyncProperty(
        fc.stringMatching(/^['=+@a,;"-]{1,6}1$/),
        async (name) => {
          const file = toCsv([
            ['code', 'name'],
            ['A', name],
          ])
          assert.doesNotMatch(file, /A,"?[=+@-]/)
          assert.deepEqual(await read('locations', file), [['A', name]])
        }
      )
    ))

  it('refuses one row more than the limit', async () => {
    const text = `code,line\n${'P,A\n'.repeat(importLimits.rows.presses)}`
    assert.equal(
      (await read('presses', text)).length,
      importLimits.rows.presses
    )
    assert.deepEqual(await read('presses', `${text}P,A`), ['too_many_rows'])
  })
})

describe('reading a workbook', () => {
  it('finds the table on a later sheet, or takes the sheet that is named', async () => {
    const bytes = await writeExcelFile([
      { sheet: 'Notes', data: [['Ask Eva first']] },
      { sheet: 'Seals', data: [['Seals'], [], header, ...seals] },
      { sheet: 'Rings', data: [header, ['R', 'Ring', 0.1 + 0.2]] },
    ]).toBuffer()
    assert.deepEqual(await read('products', bytes), seals)
    assert.deepEqual(await read('products', bytes, { sheet: 'Rings' }), [
      ['R', 'Ring', 0.3],
    ])
  })

  it('does not take a sheet of products for the locations beside it', async () => {
    const bytes = await writeExcelFile([
      { sheet: 'Seals', data: [header, ...seals] },
      {
        sheet: 'Stores',
        data: [
          ['code', 'name'],
          ['WH', 'Warehouse'],
        ],
      },
    ]).toBuffer()
    assert.deepEqual(await read('locations', bytes), [['WH', 'Warehouse']])
  })

  it('reads a code that is stored as a number as the sheet shows it', async () => {
    const bytes = await workbookOf([
      ['code', 'barcode'],
      [{ value: 81, format: '0000' }, 4006381333931],
    ])
    assert.deepEqual(await read('products', bytes), [['0081', '4006381333931']])
  })

  it('reports codes that became dates or lost digits, and error cells', async () => {
    const spoiled = await workbookOf([
      ['code', 'barcode'],
      [new Date('2026-03-01'), 1234567890123450],
    ])
    assert.deepEqual(await read('products', spoiled), [
      '2 code turned_into_date',
      '2 barcode lost_digits',
    ])
    const failed = await workbookWith(
      /<c r="C2".*?<\/c>/,
      '<c r="C2" t="e"><v>#N/A</v></c>'
    )
    assert.deepEqual(await read('products', failed), [
      '2 minLevel spreadsheet_error',
    ])
  })

  it('refuses a tiny sheet with a value in a far corner', async () => {
    const far = '<row r="90000"><c r="XFD90000"><v>1</v></c></row></sheetData>'
    assert.deepEqual(
      await read('products', await workbookWith(/<\/sheetData>/, far)),
      ['too_many_cells']
    )
  })

  it('refuses one that unpacks hugely, whether it declares its size or hides it', async () => {
    const bytes = Buffer.from(
      zipSync({ 'xl/workbook.xml': new Uint8Array(1e6) })
    )
    const sizeField = bytes.indexOf('PK\x01\x02') + 24
    bytes.writeUInt32LE(3e9, sizeField)
    assert.deepEqual(await read('products', bytes), ['unpacks_too_large'])
    bytes.writeUInt32LE(100, sizeField)
    await assert.rejects(unpackWorkbook(bytes), /too many bytes/)
  })

  it('refuses one that is cut short', async () => {
    const bytes = await workbookOf([header, ...seals])
    assert.deepEqual(await read('products', bytes.subarray(0, 900)), [
      'damaged_workbook',
    ])
  })
})

describe('reading numbers', () => {
  const numbers = async (texts, options, separator = ';') => {
    const rows = texts.map((text) => `A${separator}"${text}"`)
    const found = await read(
      'products',
      lines(`code${separator}minLevel`, ...rows),
      options
    )
    return found.map((row) => (Array.isArray(row) ? row[1] : row))
  }

  it('settles a lone mark by the choice, by the file, or by its commas', async () => {
    assert.deepEqual(await numbers(['3,125']), ['2 minLevel ambiguous_number'])
    assert.deepEqual(await numbers(['3,125'], { numberStyle: 'point' }), [3125])
    assert.deepEqual(await numbers(['3,125', '0,500']), [3.125, 0.5])
    assert.deepEqual(await numbers(['3.125'], {}, ','), [3.125])
    assert.deepEqual(await numbers(['3.125', '2,5'], {}, ','), [3125, 2.5])
    assert.deepEqual(await numbers(['3.125', '2,5', '2.5']), [
      '2 minLevel ambiguous_number',
    ])
    assert.deepEqual(await numbers(['2,5'], { numberStyle: 'point' }), [
      '2 minLevel other_number_style',
    ])
  })

  it('reads each way of writing a negative', async () => {
    assert.deepEqual(await numbers(['-2', '2-', '(2)', '−2']), [-2, -2, -2, -2])
  })

  it('never misreads a number as any country writes it', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 1 }),
        fc.constantFrom(1, 10, 1000),
        fc.constantFrom('en', 'de', 'fr', 'de-CH', 'vi', 'en-IN'),
        async (digits, divisor, locale) => {
          const text = (digits / divisor).toLocaleString(locale)
          const hasTwoReadings = /^[1-9]\d{0,2}[.,]\d{3}$/.test(text)
          assert.deepEqual(await numbers([text]), [
            hasTwoReadings ? '2 minLevel ambiguous_number' : digits / divisor,
          ])
        }
      )
    ))
})

describe('reading times', () => {
  const timesIn = (found) =>
    found.map((row) => (Array.isArray(row) ? isoTime(row[1]) : row))
  const rowsOf = (cells) => [
    ['pressCode', 'at', 'count'],
    ...cells.map((at) => ['P', at, 1]),
  ]
  const times = async (cells, options) =>
    timesIn(await read('cures', toCsv(rowsOf(cells)), options))
  const afternoon = '2026-04-03T13:05:00.000Z'

  it('takes a time with no zone as plant time, however it is spelled', async () => {
    const spellings = [
      '2026-04-03 15:05',
      '20260403 15:05',
      '3-Apr-26 3:05 PM',
      'April 3, 2026 15:05',
      '3 de abril de 2026, 15:05',
      '2026-04-03T08:05-05:00',
      '46115.62847222',
    ]
    assert.deepEqual(
      await times(spellings),
      spellings.map(() => afternoon)
    )
    const bytes = await workbookOf(rowsOf([new Date('2026-04-03T15:05Z')]))
    assert.deepEqual(timesIn(await read('cures', bytes)), [afternoon])
  })

  it('settles day against month by the choice or by the file, and never guesses', async () => {
    assert.deepEqual(await times(['03/04/2026 15:05']), ['2 at ambiguous_date'])
    assert.deepEqual(await times(['03.04.2026 15:05'], { dateStyle: 'dmy' }), [
      afternoon,
    ])
    assert.equal((await times(['4/3/26 15:05', '4/13/26 1:00']))[0], afternoon)
  })

  it('reports a time that is no single moment', async () => {
    assert.deepEqual(
      await times([
        '2026-10-25 02:30',
        '2026-03-29 02:30',
        '2026-02-30 10:00',
        '2026-04-03',
      ]),
      [
        '2 at repeated_hour',
        '3 at skipped_hour',
        '4 at not_a_date',
        '5 at no_time_of_day',
      ]
    )
  })

  it('reads back any minute of the plant’s clock', () =>
    fc.assert(
      fc.asyncProperty(
        fc.integer({ min: 0, max: 525_600 }),
        async (minutes) => {
          const time = DateTime.fromISO('2026-01-01', {
            zone: 'Europe/Berlin',
            locale: 'en',
          }).plus({ minutes })
          fc.pre(time.getPossibleOffsets().length === 1)
          const text = time.toFormat('M/d/yy h:mm a')
          assert.deepEqual(await times([text], { dateStyle: 'mdy' }), [
            isoTime(time.toMillis()),
          ])
        }
      )
    ))
})
