import { ddlFor } from '../ddl.js'

// A rare mix of filters would otherwise read years of issues to fill a page.
export async function up(db) {
  await ddlFor(db).run(
    `create index issues_by_kind on issues (severity, status, category, urgency, seq)`
  )
}
