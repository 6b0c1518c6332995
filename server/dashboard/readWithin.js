// The rows of `query` whose time in `column` falls in the period, oldest first.
export async function readWithin(period, query, column) {
  const rows = await query
    .select(`${column} as happenedAt`)
    .where(column, '>=', period.from)
    .where(column, '<', period.to)
    .orderBy(column)
    .execute()
  return rows.filter(({ happenedAt }) => period.includes(happenedAt))
}
