// Each part of the demo writes its past in one go. This numbers their alerts
// in the order in which they would have come.
export const putAlertsInOrder = ({ db }) =>
  db.write(async (trx) => {
    const alerts = await trx
      .selectFrom('alerts')
      .select('id')
      .orderBy('createdAt')
      .orderBy('seq')
      .execute()
    await trx
      .updateTable('alerts')
      .set((eb) => ({ seq: eb.neg('seq') }))
      .execute()
    for (const [index, { id }] of alerts.entries()) {
      await trx
        .updateTable('alerts')
        .set({ seq: index + 1 })
        .where('id', '=', id)
        .execute()
    }
  })
