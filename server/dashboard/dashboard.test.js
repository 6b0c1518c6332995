import assert from 'node:assert/strict'
import { test } from 'node:test'
import { omit } from 'es-toolkit'
import { assertRefused } from '#test/client.js'
import { openClockedPlant, tableOf } from '#test/clockedPlant.js'
import { onEachEngine } from '#test/engines.js'
import { anIssue } from '#test/plant.js'

const filteredPaths = [
  '/dashboard',
  ...['output', 'downtime', 'bladder-life', 'issues'].map(
    (name) => `/reports/${name}`
  ),
]
const barsOf = ({ series }) =>
  tableOf(series.shifts, ['date', 'shift', 'cures'])

onEachEngine('the dashboard', (engine) => {
  test('a night shift belongs to the date on which it starts', async (t) => {
    const plant = await openClockedPlant(
      t,
      engine,
      '2026-03-11T05:59:59.999+01:00'
    )
    const press = await plant.addPress()
    const read = () => plant.manager.ok.get('/dashboard')
    await plant.cure(press, 1, 0, '2026-03-10T23:30:00+01:00')
    await plant.cure(press, 2)
    const night = await read()
    assert.deepEqual(
      [night.scope.today, night.kpis.outputToday],
      ['2026-03-10', 3]
    )

    plant.at('2026-03-11T06:00+01:00')
    assert.equal((await read()).recorded.curesToday, false)
    await plant.cure(press, 4)
    const morning = await read()
    assert.equal(morning.kpis.outputToday, 4)
    assert.deepEqual(barsOf(morning), [
      ['2026-03-10', 3, 3],
      ['2026-03-11', 1, 4],
    ])
  })

  for (const [date, nextNoon, hours] of [
    ['2026-03-28', '2026-03-29T12:00Z', 7],
    ['2026-10-24', '2026-10-25T12:00Z', 9],
  ]) {
    test(`a press that is down all night on ${date} loses ${hours} hours`, async (t) => {
      const plant = await openClockedPlant(t, engine, `${date}T12:00Z`)
      await plant.edit(await plant.addPress(), {
        status: 'down',
        reasonCode: 'loader_jam',
      })
      plant.at(nextNoon)
      const read = plant.manager.ok.get
      const report = await read(
        `/reports/downtime?from=${date}&to=${date}&shift=3`
      )
      const { stops } = await read(`/handover?date=${date}&shift=3`)
      assert.equal(report.totals.downtimeSeconds, hours * 3600)
      assert.equal(stops[0].stoppedSeconds, hours * 3600)
    })
  }

  test('a change to two 12-hour shifts leaves past figures as they were', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-06-01T23:00+02:00')
    const press = await plant.addPress()
    await plant.edit(press, {
      status: 'running',
      bladderInId: (await plant.addBladder()).id,
    })
    await plant.cure(press, 30, 1)
    plant.at('2026-06-02T02:00+02:00')
    await plant.technician.ok.post('/issues', anIssue())
    await plant.edit(press, {
      status: 'bladder_change',
      bladderOut: { to: 'scrapped' },
    })
    plant.at('2026-06-02T09:00+02:00')
    const paths = [
      ...filteredPaths.map(
        (path) => `${path}?from=2026-06-01&to=2026-06-01&shift=3`
      ),
      '/handover?date=2026-06-01&shift=3',
    ]
    const readPast = async () =>
      (await Promise.all(paths.map((path) => plant.manager.ok.get(path)))).map(
        (answer) =>
          omit(answer, ['takenAt', 'scope', 'kpis', 'recorded', 'bladdersDue'])
      )
    const before = await readPast()
    assert.equal(before[2].totals.downtimeSeconds, 4 * 3600)

    await plant.admin.ok.patch('/plant', { shiftStarts: ['07:00', '19:00'] })
    plant.at('2026-06-03T23:00+02:00')
    await plant.cure(press, 5)
    assert.deepEqual(await readPast(), before)
    const across = await plant.manager.ok.get('/dashboard')
    assert.equal(across.scope.shiftCount, 3)
    assert.deepEqual(barsOf(across), [
      ['2026-06-01', 3, 30],
      ['2026-06-03', 2, 5],
    ])
  })

  test('is a bare 304 until a figure changes', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-06-01T12:00Z')
    const press = await plant.addPress()
    const headers = { authorization: `Bearer ${plant.manager.token}` }
    const read = () => plant.app.inject({ url: '/api/dashboard', headers })
    headers['if-none-match'] = (await read()).headers.etag
    plant.at('2026-06-01T12:05Z')
    assert.equal((await read()).statusCode, 304)
    await plant.cure(press, 1)
    assert.equal((await read()).json().takenAt, '2026-06-01T12:05:00.000Z')
  })

  test("a handover and a report give the zone's offset at each of their times", async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-03-28T20:10Z')
    await plant.technician.ok.post('/issues', anIssue())
    plant.at('2026-03-29T01:05Z')
    const offsetsIn = async (path) =>
      (await plant.manager.ok.get(path)).scope.utcOffsets
    const winter = { from: '2026-03-28T20:00:00.000Z', minutes: 60 }
    const summer = { from: '2026-03-29T01:00:00.000Z', minutes: 120 }
    assert.deepEqual(await offsetsIn('/handover'), [winter, summer])
    assert.deepEqual(await offsetsIn('/reports/issues'), [summer])
  })

  test('tells no data from zero, and counts a low product once', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-06-01T12:00Z')
    const { admin, manager } = plant
    const fresh = await manager.ok.get('/dashboard?from=&to=&shift=')
    assert.deepEqual([...new Set(Object.values(fresh.recorded))], [false])
    assert.deepEqual(
      [fresh.series.shifts, fresh.kpis.defectPercent],
      [[], null]
    )
    const { totals } = await manager.ok.get('/reports/downtime')
    assert.equal(totals.availabilityPercent, null)

    const locations = ['CUR', 'MAIN']
    for (const code of locations)
      await admin.ok.post('/locations', { code, name: code })
    async function stock(code, change) {
      await admin.ok.post('/products', {
        code,
        name: code,
        unit: 'L',
        minLevel: 48,
      })
      const at = new Date(Date.now()).toISOString()
      await plant.feed.ok.post('/stock-movements', {
        items: locations.map((locationCode) => ({
          clientId: '1',
          productCode: code,
          locationCode,
          change,
          at,
        })),
      })
    }
    await stock('OLD', 10)
    plant.at('2026-06-02T12:00Z')
    await stock('NEW', 47)
    await stock('ENOUGH', 48)
    const { kpis, recorded } = await manager.ok.get('/dashboard')
    const { items } = await manager.ok.get('/products?low=true')
    assert.deepEqual(
      [recorded.stock, kpis.lowStockItems, items.length, kpis.lowSinceToday],
      [true, 2, 2, 1]
    )
  })

  test('refuses a range that is backwards, too long or no range at all', async (t) => {
    const { manager } = await openClockedPlant(t, engine, '2026-06-01T10:00Z')
    for (const path of filteredPaths) {
      for (const [query, code, field] of [
        ['from=2026-03-02&to=2026-03-01', 'range_backwards', 'to'],
        ['from=2023-01-01&to=2026-01-01', 'range_too_long', 'from'],
        ['from=2026-02-30', 'invalid', 'from'],
        ['to=0001-01-01', 'invalid', 'to'],
        ['days=0', 'invalid', 'days'],
        ['shift=5', 'invalid', 'shift'],
        ['shift=night', 'invalid', 'shift'],
      ])
        assertRefused(await manager.get(`${path}?${query}`), 422, code, field)
      await manager.ok.get(`${path}?from=2023-01-01&to=2025-12-31`)
      await manager.ok.get(`${path}?shift=4`)
    }
    assertRefused(
      await manager.get('/handover?shift=2'),
      422,
      'handover_too_early'
    )
    assertRefused(
      await manager.get('/handover?date=2026-05-01'),
      422,
      'invalid',
      'shift'
    )
    assertRefused(await manager.get('/handover?shift=4'), 404, 'not_found')
  })

  test('an executive reads it all and changes nothing; a technician reads only the handover', async (t) => {
    const plant = await openClockedPlant(t, engine, '2026-06-01T10:00Z')
    const executive = await plant.addUser('executive')
    const employee = await plant.addUser('employee')
    for (const path of [...filteredPaths, '/handover']) {
      await executive.ok.get(path)
      for (const user of [employee, plant.admin, plant.feed])
        assertRefused(await user.get(path), 403, 'forbidden')
      assert.equal(
        (await plant.technician.get(path)).status,
        path === '/handover' ? 200 : 403
      )
    }

    const press = await plant.addPress()
    const issue = await employee.ok.post('/issues', anIssue())
    for (const answer of [
      await executive.put(`/presses/${press.id}`, press),
      await executive.post(`/issues/${issue.id}/acknowledge`),
      await executive.post('/issues', anIssue()),
      await executive.put('/cure-sheets/2026-06-01/1', { items: [] }),
    ])
      assertRefused(answer, 403, 'forbidden')
  })
})
