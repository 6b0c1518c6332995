import assert from 'node:assert/strict'
import { describe, it } from 'node:test'
import { range } from 'es-toolkit'
import { eventually } from '#test/eventually.js'
import { noSignal, outboxPhone } from '#test/outboxPhone.js'
import { drawnPhoto } from '#test/photos.js'
import { anIssue, openPlant } from '#test/plant.js'

const serverError = () => Object.assign(new Error(), { status: 500 })
const settle = () => new Promise(setImmediate)

function report(name, { body: fields, ...item } = {}) {
  const body = anIssue({ description: `Report named ${name}`, ...fields })
  return { id: body.clientId, kind: 'issue', path: '/issues', body, ...item }
}

async function setUp(t) {
  const phone = outboxPhone(t)
  const plant = await openPlant(t, 'sqlite')
  const author = await plant.addUser('technician')
  const supervisor = await plant.addUser('supervisor')
  await phone.start(author)
  const issues = async () => (await supervisor.ok.get('/issues')).items
  const arrived = async () =>
    (await issues()).map((issue) => issue.description.split(' ')[2]).reverse()
  return { ...plant, phone, author, issues, arrived }
}

describe('the outbox', { timeout: 300_000 }, () => {
  it("keeps a group's order through a restart and a server error", async (t) => {
    const { phone, author, arrived } = await setUp(t)
    const names = range(12).map(String)
    phone.setOffline(true)
    await Promise.all(
      names.map((name) => phone.outbox.add(report(name, { group: 'g' })))
    )
    await phone.start(author)
    let requests = 0
    phone.network = (send) =>
      ++requests % 3 === 0 ? Promise.reject(serverError()) : send()
    await phone.sendAll()
    assert.deepEqual(await arrived(), names)
    assert.equal(phone.disk.size, 0)
  })

  it('sends a report ahead of a long group, and past a failing one', async (t) => {
    const { phone, arrived } = await setUp(t)
    phone.setOffline(true)
    const failing = report('failing')
    await phone.outbox.add(failing)
    for (const name of range(10))
      await phone.outbox.add(report(name, { group: 'g' }))
    await phone.outbox.add(report('alarm'))
    phone.network = (send, { body }) =>
      body.clientId === failing.id ? Promise.reject(serverError()) : send()
    await phone.outbox.sendNow()
    await phone.outbox.sendNow()
    const names = await arrived()
    assert.equal(names.length, 11)
    assert.ok(names.slice(0, 2).includes('alarm'), String(names))
  })

  for (const [cause, failure, items] of [
    ['a server error', serverError, 1],
    ['no signal, however many items wait', noSignal, 3000],
  ]) {
    it(`waits ever longer, up to about a minute, after ${cause}`, async (t) => {
      t.mock.timers.enable({ apis: ['setTimeout', 'Date'] })
      const phone = outboxPhone(t)
      const author = { id: 'author' }
      phone.setOffline(true)
      await phone.start(author)
      for (const name of range(items)) await phone.outbox.add(report(name))
      await phone.outbox.stop()

      const times = []
      phone.network = async () => {
        times.push(Date.now())
        throw failure()
      }
      await phone.start(author)
      for (const round of range(1, 13)) {
        await settle()
        assert.equal(times.length, round)
        t.mock.timers.runAll()
      }
      const delays = range(11).map((index) => times[index + 1] - times[index])
      for (const index of range(7))
        assert.ok(delays[index + 1] > delays[index], String(delays))
      assert.ok(delays.at(-1) >= 45_000 && delays.at(-1) <= 75_000)
      assert.equal(phone.items.length, items)
    })
  }

  it('sets a refused item aside until it is mended, and sends the rest', async (t) => {
    const { phone, author, arrived } = await setUp(t)
    const wrong = report('mended', { group: 'g', body: { severity: 'dire' } })
    await phone.outbox.add(wrong)
    await phone.outbox.add(report('next', { group: 'g' }))
    await phone.outbox.add(report('last', { group: 'g', goesLast: true }))
    await phone.sendAll()
    await phone.start(author)
    await phone.outbox.sendNow()
    assert.deepEqual(await arrived(), ['next'])
    assert.ok(phone.items[0].problem.fields.severity)

    await phone.outbox.retry(wrong.id, { severity: 'low' })
    await phone.untilEmpty()
    assert.deepEqual(await arrived(), ['next', 'mended', 'last'])
  })

  it('keeps a forbidden item through the sign-out that it causes', async (t) => {
    const { phone, addUser } = await setUp(t)
    const executive = await addUser('executive')
    await phone.start(executive)
    let requests = 0
    phone.network = (send) =>
      send().finally(() => {
        requests++
        phone.outbox.stop()
      })
    await phone.outbox.add(report('forbidden'))
    await eventually(() => requests)
    await phone.start(executive)
    await phone.outbox.sendNow()
    assert.deepEqual([phone.items[0].problem.code, requests], ['forbidden', 1])
  })

  it("neither shows nor sends another user's items", async (t) => {
    const { phone, author, addUser, issues } = await setUp(t)
    phone.setOffline(true)
    await phone.outbox.add(report('mine'))
    await phone.start(await addUser('employee'))
    phone.setOffline(false)
    await phone.outbox.sendNow()
    assert.deepEqual([phone.items, await issues()], [[], []])

    await phone.start(author)
    await phone.untilEmpty()
    assert.equal((await issues())[0].reporterId, author.id)
  })

  it('sends reports while a photo is on its way, and the good photos past a bad one', async (t) => {
    const { phone, author, issues, arrived } = await setUp(t)
    const photo = await drawnPhoto(80, 60).toBuffer()
    let dropUpload
    phone.network = (send, { path }) =>
      path === '/photos'
        ? new Promise((_resolve, reject) => (dropUpload = reject))
        : send()
    const photoUris = [photo, Buffer.from('not a picture'), photo]
    const first = report('first', { photoUris })
    await phone.outbox.add(first)
    await eventually(() => dropUpload)
    await phone.outbox.add(report('second'))
    await eventually(() => phone.items.length === 1)
    assert.deepEqual(await arrived(), ['first', 'second'])

    phone.setOffline(false)
    dropUpload(noSignal())
    await phone.start(author)
    await phone.sendAll()
    assert.equal((await issues()).at(-1).photoUrls.length, 2)
    assert.equal(phone.photoFiles.size, 1)
    await phone.outbox.discard(first.id)
    assert.deepEqual([phone.photoFiles.size, phone.disk.size], [0, 0])
  })

  it('says so, and keeps nothing, when the disk is full', async (t) => {
    const { phone } = await setUp(t)
    t.mock.method(phone.disk, 'set', () => assert.fail('Disk full'))
    await assert.rejects(
      phone.outbox.add(report('lost', { photoUris: [Buffer.from('x')] })),
      /Disk full/
    )
    assert.deepEqual([phone.items, phone.photoFiles.size], [[], 0])
  })

  it('goes on when a screen fails to take a delivered record', async (t) => {
    const { phone, arrived } = await setUp(t)
    phone.onDelivered = () => assert.fail('Broken screen')
    await phone.outbox.add(report('first'))
    await phone.outbox.add(report('second'))
    await phone.untilEmpty()
    assert.deepEqual(await arrived(), ['first', 'second'])
  })
})
