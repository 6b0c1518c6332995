import assert from 'node:assert/strict'
import { mapValues } from 'es-toolkit'
import writeExcelFile from 'write-excel-file/node'

export const lines = (...rows) => `${rows.join('\n')}\n`

export const workbookOf = (rows) =>
  writeExcelFile(rows, { dateFormat: 'dd/mm/yyyy hh:mm' }).toBuffer()

export function fileForm(content, name = 'upload.csv') {
  const form = new FormData()
  form.set('file', new Blob([content]), name)
  return form
}

// Short ways for `admin` to send files. An option that is an object goes as JSON.
export function importerOf(admin) {
  function pathOf(kind, options = {}) {
    const texts = mapValues(options, (value) =>
      typeof value === 'object' ? JSON.stringify(value) : value
    )
    return `/imports/${kind}?${new URLSearchParams(texts)}`
  }
  const send = (kind, content, options) =>
    admin.post(pathOf(kind, options), fileForm(content))
  const load = (kind, content, options) =>
    admin.ok.post(pathOf(kind, options), fileForm(content))

  return {
    send,
    load,
    preview: (kind, content, options) =>
      load(`${kind}/preview`, content, options),

    // Insists on a refusal, and gives each problem as [row, column, code].
    async problemsOf(kind, content, options) {
      const { status, body } = await send(kind, content, options)
      assert.equal(status, 422, JSON.stringify(body))
      return body.error.problems.map(({ row, column, code }) => [
        row,
        column,
        code,
      ])
    },

    // The lines of the kind's CSV export, below its header.
    async exported(kind) {
      const file = await admin.ok.get(`/exports/${kind}`)
      return String(file).split('\r\n').slice(1, -1)
    },
  }
}
