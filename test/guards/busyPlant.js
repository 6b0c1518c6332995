import { isoTime } from '#rules/time.js'
import { anEntry } from '#test/counts.js'
import { aLeaveMessage } from '#test/leave.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue, newKey, savePressEdit } from '#test/plant.js'
import { openStore } from '#test/stock.js'

// A plant with a caller of each kind and a record of each kind. The issue, the
// photo and the leave message are the technician's.
export async function openBusyPlant(t, engine) {
  const plant = await openStore(t, engine)
  const { addUser, admin, manager, product, location } = plant
  const supervisor = await addUser('supervisor')
  const inTeam = { supervisorId: supervisor.id }
  const technician = await addUser('technician', inTeam)
  const key = await newKey(admin, 'cures')
  const callers = {
    technician,
    employee: await addUser('employee', inTeam),
    supervisor,
    manager,
    executive: await addUser('executive'),
    admin,
    curesKey: plant.as(key),
    stockKey: plant.erp,
  }

  const press = await plant.addPress()
  const bladder = await plant.addBladder()
  const spare = await plant.addBladder()
  await savePressEdit(manager, press, {
    status: 'running',
    bladderInId: bladder.id,
  })
  const cure = {
    clientId: '1',
    pressCode: press.code,
    at: isoTime(Date.now()),
    count: 5,
  }
  await callers.curesKey.ok.post('/cures', { items: [cure] })
  await plant.feed(plant.aMovement(50))

  const { post } = technician.ok
  const photoBytes = await drawnPhoto(40, 30).toBuffer()
  const { url } = await post('/photos', photoForm(photoBytes))
  const issue = await post(
    '/issues',
    anIssue({ pressId: press.id, photoUrls: [url] })
  )
  const message = await post('/leave-messages', aLeaveMessage())
  const count = await supervisor.ok.post('/count-sessions', {
    locationId: location.id,
  })
  await post(`/count-sessions/${count.id}/lines`, anEntry(product.id, 45))
  const photo = { id: url.split('/').at(-1), url }

  return {
    ...plant,
    callers,
    photoBytes,
    records: {
      press,
      bladder,
      spare,
      product,
      location,
      issue,
      photo,
      message,
      count,
    },
  }
}
