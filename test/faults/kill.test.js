import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { setTimeout as sleep } from 'node:timers/promises'
import { countBy, sumBy } from 'es-toolkit'
import { isoTime } from '#rules/time.js'
import { openDatabase } from '#server/db/database.js'
import { startCommand } from '#test/command.js'
import { onEachEngine } from '#test/engines.js'
import { noSignal, outboxPhone } from '#test/outboxPhone.js'
import { drawnPhoto } from '#test/photos.js'
import fc from '#test/properties.js'
import { queueOneOfEach, setUpSmallPlant } from '#test/smallPlant.js'

// `npm run test:long` makes it 100.
const KILLS = Number(process.env.TEST_KILLS ?? 4)
const DROPPED_PERCENT = 15
const FEEDS_PER_ROUND = 3
// Fewer than a round makes, so that every kill meets writes under way.
const MOST_REQUESTS_BEFORE_KILL = 20

const rolls = fc.sample(fc.noBias(fc.nat(9999)), 10_007)
let rolled = 0
const below = (limit) => rolls[rolled++ % rolls.length] % limit

// Loses requests and replies at random, and kills the server when a fuse runs out.
function unreliableLink(server) {
  let fuse = 0
  let restarted
  const link = {
    serverErrors: [],
    kills: 0,
    lightFuse: () => (fuse = 1 + below(MOST_REQUESTS_BEFORE_KILL)),
    untilRestarted: () => restarted,

    async send(request) {
      await restarted
      if (below(100) < DROPPED_PERCENT) throw noSignal()
      if (--fuse === 0) {
        link.kills++
        restarted = sleep(below(30)).then(() => server.restart('SIGKILL'))
      }
      const answer = await request().catch((error) => {
        if (error.status >= 500) link.serverErrors.push(error)
        throw error
      })
      if (below(100) < DROPPED_PERCENT) throw noSignal()
      return answer
    },

    async sendUntilAnswered(request) {
      await restarted
      return link.send(request).catch(() => link.sendUntilAnswered(request))
    },
  }
  return link
}

// Presses race for the same spares, so some are refused. Gives the edit if it was taken.
async function swapBladder(link, technician, { id }, bladders) {
  const path = `/presses/${id}`
  const { body: press } = await link.sendUntilAnswered(() =>
    technician.get(path)
  )
  const edit = {
    clientId: randomUUID(),
    updatedAt: press.updatedAt,
    status: ['running', 'down'][below(2)],
    statusReason: 'Steam leak',
    bladderOut: press.bladder ? { to: 'stock' } : undefined,
    bladderInId: bladders[below(bladders.length)].id,
  }
  const { status } = await link.sendUntilAnswered(() =>
    technician.put(path, edit)
  )
  assert.ok([200, 422].includes(status), `a press edit was answered ${status}`)
  return status === 200 && { ...edit, from: press.status }
}

async function feed(link, { erp, presses, product, location }) {
  const figures = {
    '/cures': { pressCode: presses[0].code, count: 2, defects: 0 },
    '/stock-movements': {
      productCode: product.code,
      locationCode: location.code,
      change: 5,
    },
  }
  for (let count = 0; count < FEEDS_PER_ROUND; count++) {
    for (const [path, item] of Object.entries(figures)) {
      const items = [
        { ...item, clientId: randomUUID(), at: isoTime(Date.now()) },
      ]
      const answer = await link.sendUntilAnswered(() =>
        erp.post(path, { items })
      )
      assert.equal(answer.status, 200)
    }
  }
}

const sorted = (rows, column) => rows.map((row) => row[column]).sort()

async function assertOutboxesArrivedOnce(rowsOf, queued) {
  const alerts = await rowsOf('alerts')
  for (const [kind, table, alertType] of [
    ['issue', 'issues', 'issue_new'],
    ['message', 'leaveMessages', 'leave_message'],
    ['entry', 'countEntries'],
  ]) {
    const rows = await rowsOf(table)
    const sent = queued.map((bodies) => bodies[kind])
    assert.deepEqual(sorted(rows, 'clientId'), sorted(sent, 'clientId'))
    if (!alertType) continue
    const raised = alerts.filter(({ type }) => type === alertType)
    assert.deepEqual(sorted(raised, 'refId'), sorted(rows, 'id'))
  }

  const [issues, photos] = [await rowsOf('issues'), await rowsOf('photos')]
  assert.deepEqual(sorted(photos, 'issueId'), sorted(issues, 'id'))
  assert.ok(issues.every(({ photoUrls }) => JSON.parse(photoUrls).length === 1))
  assert.ok(photos.every(({ picture }) => picture.equals(photos[0].picture)))
}

async function assertPressRulesHold(rowsOf, edits) {
  const log = await rowsOf('pressLog')
  assert.ok(edits.length > 0)
  assert.deepEqual(sorted(log, 'clientId'), sorted(edits, 'clientId'))
  assert.equal(
    countBy(await rowsOf('alerts'), ({ type }) => type).press_down ?? 0,
    edits.filter(({ from, status }) => status === 'down' && from !== 'down')
      .length
  )

  const full = (await rowsOf('presses')).filter((row) => row.installedBladderId)
  const held = sorted(full, 'installedBladderId')
  const bladders = await rowsOf('bladders')
  const installed = bladders.filter(({ state }) => state === 'installed')
  const stays = (await rowsOf('bladderStints')).filter((row) => !row.removedAt)
  assert.deepEqual(sorted(installed, 'id'), held)
  assert.deepEqual(sorted(stays, 'bladderId'), held)

  const ledger = await rowsOf('cureLedger')
  const output = KILLS * FEEDS_PER_ROUND * 2
  assert.equal(
    sumBy(ledger, ({ count }) => count),
    output
  )
  assert.equal(
    sumBy(await rowsOf('shiftTotals'), ({ cures }) => cures),
    output
  )
  for (const { id, cureCount } of bladders) {
    const own = ledger.filter(({ bladderId }) => bladderId === id)
    assert.equal(
      sumBy(own, ({ count }) => count),
      cureCount
    )
  }
}

onEachEngine(`A server killed ${KILLS} times on a lossy network`, (engine) => {
  it('has every acknowledged write exactly once, and every rule holds', async (t) => {
    const server = await startCommand(t, { engine })
    const plant = await setUpSmallPlant(server)
    const { technician, employee, supervisor, presses, bladders } = plant
    const photo = await drawnPhoto(160, 120).toBuffer()
    const link = unreliableLink(server)
    const phones = [technician, technician, employee].map((user) =>
      Object.assign(outboxPhone(t), { user, network: link.send })
    )
    const queued = []
    const edits = []

    async function usePhone(phone) {
      await phone.start(phone.user)
      queued.push(await queueOneOfEach(phone.outbox, plant, photo))
      if (below(3) === 0) await phone.start(phone.user)
      await phone.sendAll()
      assert.deepEqual(phone.items, [])
    }
    async function editPress(press) {
      const edit = await swapBladder(link, technician, press, bladders)
      if (edit) edits.push(edit)
    }

    for (let round = 0; round < KILLS; round++) {
      link.lightFuse()
      await Promise.all([
        ...phones.map(usePhone),
        ...presses.map(editPress),
        feed(link, plant),
      ])
      await link.untilRestarted()
    }
    assert.deepEqual([link.kills, link.serverErrors], [KILLS, []])

    const { stock } = await supervisor.ok.get(`/products/${plant.product.id}`)
    assert.equal(stock[0].qty, KILLS * FEEDS_PER_ROUND * 5)
    const { lines } = await supervisor.ok.get(
      `/count-sessions/${plant.count.id}`
    )
    assert.equal(
      lines[0].countedQty,
      sumBy(queued, ({ entry }) => entry.countedQty)
    )

    const db = await openDatabase(server.storage.database)
    const rowsOf = (table) => db.selectFrom(table).selectAll().execute()
    try {
      await assertOutboxesArrivedOnce(rowsOf, queued)
      await assertPressRulesHold(rowsOf, edits)
    } finally {
      await db.close()
    }
  })
})
