import { dashboardSchema, filterQuery } from '#rules/schemas/dashboard.js'
import {
  handoverQuery,
  handoverSchema,
  reportSchemas,
} from '#rules/schemas/reports.js'
import { runTask } from '../tasks/runTask.js'
import { readDashboard } from './readDashboard.js'
import { readScope } from './readScope.js'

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
    handler: ({ query }) => readDashboard(db, query, Date.now()),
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
        return runTask(db, reportTask, { name, scope, now })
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
      runTask(db, handoverTask, {
        ...query,
        user: { id, role },
        now: Date.now(),
      }),
  })
}
