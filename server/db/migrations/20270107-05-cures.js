import { ddlFor } from '../ddl.js'

export async function up(db) {
  const { run, seq, key, isPostgres } = ddlFor(db)
  const inKeyOrder = isPostgres ? '' : 'without rowid'
  await run(
    // Append-only. A bladder's rows add up to its count, and a press's to its output.
    `create table "cureLedger" (
      ${seq},
      kind text not null
        check (kind in ('entry', 'sheet', 'move', 'opening', 'correction')),
      "pressId" ${key} references presses,
      "bladderId" ${key} references bladders,
      at bigint not null,
      count bigint not null,
      defects bigint not null,
      "clientId" ${key},
      "userId" ${key} references users,
      reason text,
      check (("pressId" is null) = (kind in ('opening', 'correction'))),
      check (kind <> 'entry' or defects between 0 and count)
    )`,
    `create unique index cure_entries on "cureLedger" ("pressId", at, "clientId")`,
    `create index count_changes on "cureLedger" ("bladderId") where "pressId" is null`,
    `create table "shiftOutput" (
      date ${key} not null,
      shift integer not null,
      "pressId" ${key} not null references presses,
      cures bigint not null,
      defects bigint not null,
      primary key (date, shift, "pressId")
    ) ${inKeyOrder}`,
    `create table "shiftTotals" (
      date ${key} not null,
      shift integer not null,
      cures bigint not null,
      defects bigint not null,
      primary key (date, shift)
    ) ${inKeyOrder}`,
    // The stretches of a press's time that a sheet's total stands for. They
    // never overlap, and none crosses a shift's end or a bladder change.
    `create table "sheetSpans" (
      "pressId" ${key} not null references presses,
      "from" bigint not null,
      "to" bigint not null check ("to" > "from"),
      count integer not null,
      defects integer not null check (defects between 0 and count),
      "asOf" bigint not null,
      "userId" ${key} not null references users,
      primary key ("pressId", "to")
    ) ${inKeyOrder}`
  )
}
