import { pick } from 'es-toolkit'
import { importKinds, importLimits } from '#rules/imports.js'
import {
  importOptions,
  importPreviewSchema,
  importResultSchema,
} from '#rules/schemas/imports.js'
import { invalidFields, validate } from '#rules/validation.js'
import { untilSaved } from '../bulk/subjects.js'
import { readUpload } from '../http/upload.js'
import { createGauge, sendProgress } from './progress.js'
import { runFileTask } from './runFileTask.js'
import { subjectOf } from './subjectOf.js'

const importTask = new URL('./importFile.js', import.meta.url)
const previewTask = new URL('./previewFile.js', import.meta.url)

export default async function importRoutes(app, { db, settings }) {
  function addRoute(path, kind, task, answerSchema) {
    const optionsSchema = importOptions(kind)
    app.post(path, {
      config: { permission: 'plant.manage' },
      bodyLimit: importLimits.bytes,
      schema: {
        summary: 'Multipart: file, as CSV or xlsx. Options may be fields too.',
        querystring: optionsSchema,
        response: { 200: answerSchema },
      },
      async handler(request, reply) {
        const { fields, ...file } = await readUpload(request)
        const inForm = validate(optionsSchema, fields)
        if (inForm.fields) throw invalidFields(inForm.fields)
        const options = { ...inForm.value, ...request.query }
        await untilSaved(db, subjectOf(kind))
        const gauge = createGauge()
        const work = runFileTask(db, task, {
          ...file,
          kind,
          options,
          gauge,
          admin: pick(request.user, ['id', 'displayName', 'role']),
          settings: pick(settings, ['publicUrl', 'smtpUrl']),
        })
        return options.progress ? sendProgress(reply, gauge, work) : work
      },
    })
  }

  for (const kind of importKinds) {
    addRoute(`/imports/${kind}`, kind, importTask, importResultSchema)
    addRoute(`/imports/${kind}/preview`, kind, previewTask, importPreviewSchema)
  }
}
