import { sortBy } from 'es-toolkit'

function timeOf({ params, createdAt }) {
  const { since } = JSON.parse(params)
  return since ? Date.parse(since) : createdAt
}

// Each part of the demo writes its past in one go. This dates and numbers
// their alerts as they would have come.
export const putAlertsInOrder = ({ db }) =>
  db.write(async (trx) => {
    const alerts = await trx.selectFrom('alerts').selectAll().execute()
    await trx
      .updateTable('alerts')
      .set((eb) => ({ seq: eb.neg('seq') }))
      .execute()
    for (const [index, alert] of sortBy(alerts, [timeOf, 'seq']).entries()) {
      await trx
        .updateTable('alerts')
        .set({ seq: index + 1, createdAt: timeOf(alert) })
        .where('id', '=', alert.id)
        .execute()
    }
  })
