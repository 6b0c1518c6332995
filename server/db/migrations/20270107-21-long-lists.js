import { ddlFor } from '../ddl.js'

// With these, a first page or a latest time reads none of the years before it.
export async function up(db) {
  await ddlFor(db).run(
    `drop index issues_by_reporter`,
    `create index issues_by_reporter on issues ("reporterId", seq, urgency)`,
    // It made SQLite sort every closed count to find the newest.
    `drop index counts_by_status`,
    `create index cures_by_time on "cureLedger" (at)`,
    `create index locations_by_code on locations ("sortKey", id)`,
    `create index locations_by_name on locations ("nameKey", id)`,
    `create index products_low_since on products ("lowSince")
      where "lowSince" is not null`
  )
}
