import assert from 'node:assert/strict'
import { it } from 'node:test'
import { importLimits } from '#rules/imports.js'
import { HOUR, isoTime } from '#rules/time.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { freePort } from '#test/freePort.js'
import { importerOf, lines } from '#test/imports.js'
import { newKey, openPlant } from '#test/plant.js'

const counts = (created, updated, unchanged) => ({
  created,
  updated,
  unchanged,
})
const hoursAgo = (hours) => isoTime(Date.now() - hours * HOUR)

const seals = lines(
  'code,barcode,name,unit,minLevel',
  'SE-1,4006381333931,Ring seal,pc,12',
  'SE-2,TAG-2,Clamp seal,pc,0.5'
)
const staffHeader =
  'email,employeeNo,displayName,role,supervisorEmployeeNo,active'
const levels = (...rows) => lines('productCode,locationCode,qty', ...rows)

onEachEngine('imports', (engine) => {
  async function setUp(t, settings) {
    const plant = await openPlant(t, engine, settings)
    return { ...plant, ...importerOf(plant.admin) }
  }

  it('saves nothing in a dry run, and adds a file once when it is sent twice at once', async (t) => {
    const { load, exported } = await setUp(t)
    assert.deepEqual(
      await load('products', seals, { dryRun: true }),
      counts(2, 0, 0)
    )
    assert.deepEqual(await exported('products'), [])
    const answers = await Promise.all([
      load('products', seals),
      load('products', seals),
    ])
    assert.deepEqual(
      answers.sort((a, b) => a.created - b.created),
      [counts(0, 0, 2), counts(2, 0, 0)]
    )
  })

  it('leaves a missing column alone, clears an empty cell, and audits from and to', async (t) => {
    const { load, exported, admin } = await setUp(t)
    await load('products', seals)
    const moved = lines('code,barcode', 'se-1,', 'SE-2,4006381333931')
    assert.deepEqual(await load('products', moved), counts(0, 2, 0))
    assert.deepEqual(await exported('products'), [
      'SE-1,,Ring seal,pc,12',
      'SE-2,4006381333931,Clamp seal,pc,0.5',
    ])

    const [whole, changed] = (await admin.ok.get('/audit-log?order=desc')).items
    assert.deepEqual(
      [whole.action, whole.label],
      ['imported', 'upload.csv (products)']
    )
    assert.deepEqual(changed.changes, [
      { field: 'barcode', from: 'TAG-2', to: '4006381333931' },
    ])
  })

  it('leaves each product searchable by the name that it now has', async (t) => {
    const { admin, load } = await setUp(t)
    await load('products', seals)
    await load(
      'products',
      lines('code,name,minLevel', 'SE-1,Ring gasket,12', 'SE-2,Clamp seal,9')
    )
    const found = async (q) =>
      (await admin.ok.get(`/products?q=${q}`)).items.map(({ code }) => code)
    assert.deepEqual(await found('gasket'), ['SE-1'])
    assert.deepEqual(await found('seal'), ['SE-2'])
  })

  it('names every wrong row of a file, and keeps none of its good ones', async (t) => {
    const { load, problemsOf, exported } = await setUp(t)
    await load('products', seals)
    const file = lines(
      'code,barcode,name,unit,minLevel',
      'OK-1,,Fine,pc,1',
      'ok-1,,Again,pc,1',
      'X-1,04006381333931,Taken,pc,1',
      'X-2,,,pc,0.0001'
    )
    assert.deepEqual(await problemsOf('products', file), [
      [3, 'code', 'given_twice'],
      [4, 'barcode', 'barcode_taken'],
      [5, 'name', 'invalid'],
      [5, 'minLevel', 'invalid'],
    ])
    assert.deepEqual(await problemsOf('products', 'code,name\nX-3,New'), [
      [2, 'unit', 'no_column_for_new'],
    ])
    assert.equal((await exported('products')).length, 2)
  })

  it('links supervisors in any order, and invites only when asked', async (t) => {
    const { load, preview, exported, db } = await setUp(t, {
      smtpUrl: `smtp://127.0.0.1:${await freePort()}`,
    })
    const staff = lines(
      staffHeader,
      'tia@w.example,01,Tia,Technician,02,',
      'sam@w.example,02,Sam,supervisor,03,yes',
      'max@w.example,03,Max,MANAGER,,1',
      'old@w.example,04,Old,employee,02,no'
    )
    const mailed = async () =>
      (await db.selectFrom('mails').select('recipient').execute())
        .map(({ recipient }) => recipient)
        .sort()

    assert.equal((await preview('users', staff)).invitations, 3)
    assert.deepEqual(await load('users', staff), counts(4, 0, 0))
    assert.deepEqual(await mailed(), [])
    assert.deepEqual((await exported('users')).slice(0, 2), [
      'tia@w.example,01,Tia,technician,02,true',
      'sam@w.example,02,Sam,supervisor,03,true',
    ])
    assert.deepEqual(
      await load('users', staff.replace(',no', ','), { invite: true }),
      counts(0, 0, 4)
    )
    assert.deepEqual(await mailed(), [
      'max@w.example',
      'sam@w.example',
      'tia@w.example',
    ])
  })

  it('holds users to the rules of the back office, already in a dry run', async (t) => {
    const { problemsOf, admin } = await setUp(t)
    const file = lines(
      staffHeader,
      `${admin.email},${admin.employeeNo},Me,employee,,`,
      'a@w.example,1,A,employee,2,',
      'b@w.example,2,B,technician,9,',
      `c@w.example,${admin.employeeNo},C,employee,,`,
      'd@w.example,4,D,manager,4,'
    )
    assert.deepEqual(await problemsOf('users', file, { dryRun: true }), [
      [2, 'role', 'last_admin'],
      [3, 'supervisorEmployeeNo', 'not_a_supervisor'],
      [4, 'supervisorEmployeeNo', 'unknown_supervisor'],
      [5, 'employeeNo', 'employee_no_taken'],
      [6, 'supervisorEmployeeNo', 'own_supervisor'],
    ])
  })

  it('installs a new bladder, and never moves or recounts a registered one', async (t) => {
    const { load, problemsOf, exported } = await setUp(t)
    const bladders = (...rows) =>
      lines('code,size,cureLimit,cureCount,pressCode', ...rows)
    await load('presses', lines('code,line', 'P-1,A', 'P-2,A', 'P-3,A'))
    await load('bladders', bladders('B-1,LT-16,350,120,p-1'))
    assert.deepEqual(
      await load('bladders', bladders('B-1,lt-16,360,0,P-2')),
      counts(0, 1, 0)
    )
    assert.deepEqual(await exported('bladders'), ['B-1,LT-16,360,120,P-1'])
    assert.deepEqual(
      await problemsOf(
        'bladders',
        bladders(
          'B-2,S,9,,P-1',
          'B-3,S,9,9,P-2',
          'B-4,S,9,,P-3',
          'B-5,S,9,,P-3',
          'B-6,S,9,,P-9'
        )
      ),
      [
        [2, 'pressCode', 'press_occupied'],
        [3, 'pressCode', 'bladder_worn'],
        [5, 'pressCode', 'given_twice'],
        [6, 'pressCode', 'unknown_press'],
      ]
    )
  })

  it('sets stock as of a time, so that a repeated or older file undoes no movement', async (t) => {
    const { load, send, preview, problemsOf, exported, admin, as } =
      await setUp(t)
    await load('products', seals)
    const file = levels('SE-1,WH,50')
    assert.deepEqual(await problemsOf('stock', file), [
      [2, 'locationCode', 'unknown_location'],
    ])
    assert.deepEqual(
      await load('stock', file, { addLocations: true, asOf: hoursAgo(3) }),
      counts(1, 0, 0)
    )
    const key = await newKey(admin, 'stock')
    const issued = {
      clientId: '1',
      productCode: 'SE-1',
      locationCode: 'WH',
      change: -8,
      at: hoursAgo(1),
    }
    await as(key).ok.post('/stock-movements', { items: [issued] })

    assert.deepEqual(await load('stock', file), counts(0, 0, 1))
    assert.equal(
      (await preview('stock', levels('SE-1,WH,7'), { asOf: hoursAgo(4) }))
        .superseded,
      1
    )
    assert.deepEqual(await exported('stock'), ['SE-1,WH,42'])
    assert.deepEqual(
      await load('stock', levels('SE-1,WH,30'), { asOf: hoursAgo(2) }),
      counts(0, 1, 0)
    )
    assert.deepEqual(await exported('stock'), ['SE-1,WH,22'])
    assertRefused(
      await send('stock', file, { asOf: hoursAgo(-24) }),
      422,
      'level_in_future'
    )
  })

  it('records a cure entry once, and refuses to restate it', async (t) => {
    const { load, problemsOf, exported, addPress } = await setUp(t)
    await addPress({ code: 'P-1' })
    const cures = (...rows) =>
      lines('pressCode,at,count,defects,clientId', ...rows)
    const file = cures(
      'P-1,2026-01-15 07:00,5,1,',
      'P-1,2026-01-15 08:00,4,,m1',
      'P-1,2026-01-15 08:00,3,,m2'
    )
    assert.deepEqual(await load('cures', file), counts(3, 0, 0))
    assert.deepEqual(await load('cures', file), counts(0, 0, 3))
    assert.equal(
      (await exported('cures'))[0],
      'P-1,2026-01-15T06:00:00.000Z,5,1,'
    )
    const wrong = cures(
      'P-1,2026-01-15 07:00,6,1,',
      'P-1,2026-01-15 09:00,1,2,',
      `P-1,${hoursAgo(-24)},1,,`,
      'P-1,2026-01-15 09:00,1,,m3',
      'P-1,,1,,'
    )
    assert.deepEqual(await problemsOf('cures', wrong), [
      [2, 'count', 'cure_differs'],
      [3, 'defects', 'defects_over_cures'],
      [4, 'at', 'cure_in_future'],
      [5, 'at', 'given_twice'],
      [6, 'at', 'invalid'],
    ])
  })

  it('streams progress, and then the result or the refusal', async (t) => {
    const { load } = await setUp(t)
    const streamed = async (file) =>
      String(await load('products', file, { progress: true }))
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
    const sound = await streamed(seals)
    assert.equal(sound[0].progress.phase, 'reading')
    assert.deepEqual(sound.at(-1), { result: counts(2, 0, 0) })
    assert.equal((await streamed('')).at(-1).error.code, 'import_refused')
  })

  it('refuses other roles, wrong options and a file past the size limit', async (t) => {
    const { send, addUser } = await setUp(t)
    assertRefused(
      await importerOf(await addUser('manager')).send('products', seals),
      403,
      'forbidden'
    )
    assertRefused(
      await send('products', seals, { columns: '{' }),
      422,
      'invalid',
      'columns'
    )
    assertRefused(
      await send('users', staffHeader, { invite: true }),
      422,
      'mail_not_set'
    )
    assertRefused(
      await send('products', Buffer.alloc(importLimits.bytes + 1)),
      413,
      'too_large'
    )
  })
})
