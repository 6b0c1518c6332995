import { ddlFor } from '../ddl.js'

// With these, a report reads its own days and none of the years around them.
export async function up(db) {
  await ddlFor(db).run(
    `create index press_log_by_status_time on "pressLog" ("statusAt", seq)`,
    `create index press_log_by_press_status_time
      on "pressLog" ("pressId", "statusAt", seq)`,
    `create index swaps_by_time on "pressLog" (at)
      where "bladderOutId" is not null or "bladderInId" is not null`,
    `create index issues_by_capture_time on issues ("capturedAt")`
  )
}
