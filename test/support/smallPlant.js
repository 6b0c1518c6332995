import { randomUUID } from 'node:crypto'
import { DAY, isoTime } from '#rules/time.js'
import { anIssue, newKey } from './plant.js'

// Registers, on a server from startCommand, what every kind of write needs.
export async function setUpSmallPlant(server) {
  const admin = await server.setUp()
  const register = (path, records) =>
    Promise.all(records.map((record) => admin.ok.post(path, record)))
  const supervisor = await server.addUser(admin, 'supervisor')
  const [technician, employee] = await Promise.all(
    ['technician', 'employee'].map((role) =>
      server.addUser(admin, role, { supervisorId: supervisor.id })
    )
  )
  const key = await newKey(admin, 'cures', 'stock')
  const location = await admin.ok.post('/locations', {
    code: 'CUR',
    name: 'Curing store',
  })
  return {
    admin,
    supervisor,
    technician,
    employee,
    erp: server.as(key),
    location,
    presses: await register(
      '/presses',
      ['P-12', 'P-13'].map((code) => ({ code, line: 'A' }))
    ),
    bladders: await register(
      '/bladders',
      Array.from({ length: 8 }, (_, index) => ({
        code: `B-${204 + index}`,
        size: 'PCR-15',
        cureLimit: 900,
      }))
    ),
    product: await admin.ok.post('/products', {
      code: 'CH-1',
      name: 'Release agent',
      unit: 'L',
      minLevel: 48,
    }),
    count: await supervisor.ok.post('/count-sessions', {
      locationId: location.id,
    }),
  }
}

// Queues a report with `photo`, a leave message and a count entry, and gives their bodies.
export async function queueOneOfEach(outbox, { product, count }, photo) {
  async function queue(fields, item) {
    const body = { clientId: randomUUID(), ...fields }
    await outbox.add({ id: body.clientId, body, ...item })
    return body
  }
  const date = isoTime(Date.now() + 7 * DAY).slice(0, 10)
  return {
    issue: await queue(anIssue(), {
      kind: 'issue',
      path: '/issues',
      photoUris: [photo],
    }),
    message: await queue(
      { fromDate: date, toDate: date, text: 'At the dentist.' },
      { kind: 'leave', path: '/leave-messages' }
    ),
    entry: await queue(
      { productId: product.id, countedQty: 1.5, mode: 'add' },
      {
        kind: 'countEntry',
        path: `/count-sessions/${count.id}/lines`,
        group: count.id,
      }
    ),
  }
}
