import { importKinds } from '#rules/imports.js'
import { datedFileQuery, fileQuery } from '#rules/schemas/imports.js'
import { runFileTask } from '../runFileTask.js'

const task = new URL('./exportFile.js', import.meta.url)

const contentTypes = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
}

const exportPermissions = {
  ...Object.fromEntries(importKinds.map((kind) => [kind, 'plant.manage'])),
  issues: 'issues.readAll',
  counts: 'counts.export',
}
const datedKinds = ['cures', 'issues', 'counts']

export default async function exportRoutes(app, { db }) {
  async function sendFile(reply, name, input) {
    const bytes = await runFileTask(db, task, input)
    return reply
      .type(contentTypes[input.format])
      .header(
        'content-disposition',
        `attachment; filename="${name}.${input.format}"`
      )
      .send(bytes)
  }

  for (const [kind, permission] of Object.entries(exportPermissions)) {
    app.get(`/exports/${kind}`, {
      config: { permission },
      schema: {
        querystring: datedKinds.includes(kind) ? datedFileQuery : fileQuery,
      },
      handler: ({ query }, reply) => sendFile(reply, kind, { ...query, kind }),
    })
  }

  for (const kind of importKinds) {
    app.get(`/imports/${kind}/template`, {
      config: { permission: 'plant.manage' },
      schema: { querystring: fileQuery },
      handler: ({ query }, reply) =>
        sendFile(reply, `${kind}-template`, {
          ...query,
          kind,
          isTemplate: true,
        }),
    })
  }
}
