import { newKey, openPlant, savePressEdit } from './plant.js'

// A time of day in Berlin in March 2026, which is winter time until the 29th.
export const at = (clock, day = 10) =>
  new Date(
    `2026-03-${String(day).padStart(2, '0')}T${clock}+01:00`
  ).toISOString()

export const MORNING_SHEET = '/cure-sheets/2026-03-10/1'

// A plant with a technician and a controller's key. Its clock stands still at
// 05:00 on 10 March, an hour before shift 1, until `setClock` moves it.
export async function openCuringFloor(t, engine) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.parse(at('05:00')) })
  const plant = await openPlant(t, engine)
  const technician = await plant.addUser('technician')
  const key = await newKey(plant.admin, 'cures')
  const controller = plant.as(key)
  let serial = 0

  const edit = (press, changes) => savePressEdit(technician, press, changes)

  const entry = (press, time, count, defects = 0) => ({
    clientId: String(++serial),
    pressCode: press.code,
    at: time,
    count,
    defects,
  })

  return {
    ...plant,
    technician,
    controller,
    edit,
    entry,
    setClock: (time) => t.mock.timers.setTime(Date.parse(time)),
    feed: (...fields) =>
      controller.ok.post('/cures', { items: [entry(...fields)] }),

    async addRunningPress(bladderFields) {
      const { id } = await plant.addBladder(bladderFields)
      return edit(await plant.addPress(), {
        status: 'running',
        bladderInId: id,
      })
    },

    // Puts a new bladder in place of the old one, and gives the new one.
    async swap(press, changedAt, to = 'stock') {
      const bladder = await plant.addBladder()
      await edit(press, {
        changedAt,
        bladderOut: { to },
        bladderInId: bladder.id,
      })
      return bladder
    },

    countsOf: (...bladders) =>
      Promise.all(
        bladders.map(
          async ({ id }) =>
            (await technician.ok.get(`/bladders/${id}`)).cureCount
        )
      ),

    // As `[date, shift, cures, defects]`, oldest first.
    async outputOf(press) {
      const rows = await plant.db
        .selectFrom('shiftOutput')
        .select(['date', 'shift', 'cures', 'defects'])
        .where('pressId', '=', press.id)
        .orderBy('date')
        .orderBy('shift')
        .execute()
      return rows.map(Object.values)
    },
  }
}
