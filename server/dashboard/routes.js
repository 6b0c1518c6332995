import { dashboardSchema, filterQuery } from '#rules/schemas/dashboard.js'
import {
  handoverQuery,
  handoverSchema,
  reportSchemas,
} from '#rules/schemas/reports.js'
import { daysInRange } from '#rules/time.js'
import { etagOf } from '../http/leanAnswers.js'
import { overAllPresses } from '../presses/overAllPresses.js'
import { readDashboard } from './readDashboard.js'
import { readScope } from './readScope.js'
import { withUtcOffsets } from './utcOffsets.js'

const reportTask = new URL('./readReport.js', import.meta.url)
const handoverTask = new URL('./readHandover.js', import.meta.url)

export default async function dashboardRoutes(app, { db }) {
  app.get('/dashboard', {
    config: { permission: 'dashboard.read' },
    schema: {
      summary: 'The plant now, and its output for a range of production dates',
      querystring: filterQuery,
      response: { 200: dashboardSchema },
    },
    async handler({ query }, reply) {
      const { takenAt, ...figures } = await readDashboard(db, query, Date.now())
      // Without the time, so that unchanged figures are a bare 304.
      reply.header('etag', etagOf(JSON.stringify(figures)))
      return { takenAt, ...figures }
    },
  })

  for (const [name, schema] of Object.entries(reportSchemas)) {
    app.get(`/reports/${name}`, {
      config: { permission: 'dashboard.read' },
      schema: {
        summary: `The ${name} report for a range of production dates`,
        querystring: filterQuery,
        response: { 200: schema },
      },
      async handler({ query }) {
        const now = Date.now()
        const scope = await readScope(db, query, now)
        const input = { name, scope, now }
        const days = daysInRange(scope)
        return withUtcOffsets(await overAllPresses(db, reportTask, input, days))
      },
    })
  }

  app.get('/handover', {
    config: { permission: 'handover.read' },
    schema: {
      summary:
        'The handover of a shift: the running one, unless another is named',
      querystring: handoverQuery,
      response: { 200: handoverSchema },
    },
    handler: ({ user: { id, role }, query }) =>
      overAllPresses(db, handoverTask, {
        ...query,
        user: { id, role },
        now: Date.now(),
      }).then(withUtcOffsets),
  })
}
