import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import { zipObject } from 'es-toolkit'
import { readSheet } from 'read-excel-file/node'
import { fileFormats, importKinds } from '#rules/imports.js'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { importerOf } from '#test/imports.js'
import { anIssue, openPlant } from '#test/plant.js'

const files = {
  presses: 'code,line\n007,+A',
  bladders: 'code,size,cureLimit,cureCount,pressCode\n-1,16.500,1350,12,007',
  products:
    'code,barcode,name,unit,minLevel\n0042,0036000291452,"=SUM(1,2)",@,1.125',
  locations: 'code,name\n1-2,Kho vật tư',
  stock: 'productCode,locationCode,qty\n0042,1-2,2.500',
  cures: 'pressCode,at,count\n007,2026-01-15T07:00:00.123Z,9',
}

async function firstRecordOf(user, kind) {
  const [header, row] = await readSheet(
    await user.ok.get(`/exports/${kind}?format=xlsx`)
  )
  return zipObject(header, row)
}

onEachEngine('exports', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const importer = importerOf(plant.admin)
    for (const [kind, file] of Object.entries(files))
      await importer.load(kind, file)
    return {
      ...plant,
      ...importer,
      supervisor: await plant.addUser('supervisor'),
    }
  }

  it('gives files of every kind whose import changes nothing', async (t) => {
    const { admin, supervisor, addUser, load, exported } = await setUp(t)
    await addUser('employee', {
      displayName: 'Jose\u0301\u00a0Gil',
      supervisorId: supervisor.id,
    })
    const [press] = (await admin.ok.get('/presses')).items
    const total = { pressId: press.id, bladderId: null, count: 7, defects: 1 }
    await supervisor.ok.put('/cure-sheets/2026-01-15/1', { items: [total] })
    assert.match(String(await exported('cures')), /,-2,1,sheet-\d/)
    assert.deepEqual(await exported('products'), [
      `0042,0036000291452,"'=SUM(1,2)","'@",1.125`,
    ])

    const sizes = { users: 3, cures: 2 }
    for (const kind of importKinds) {
      for (const format of fileFormats) {
        const file = await admin.ok.get(`/exports/${kind}?format=${format}`)
        assert.deepEqual(
          await load(kind, file),
          { created: 0, updated: 0, unchanged: sizes[kind] ?? 1 },
          `${kind}.${format}`
        )
      }
    }
  })

  it('gives issues and counts to those who may see them all, and master data to admins', async (t) => {
    const { admin, supervisor, addUser } = await setUp(t)
    const technician = await addUser('technician')
    const description = '=1+1 leaks\nat the clamp'
    await technician.ok.post(
      '/issues',
      anIssue({ description, capturedAt: '2026-01-16T02:00:00Z' })
    )
    const [{ id: productId }] = (await admin.ok.get('/products')).items
    const [{ id: locationId }] = (await admin.ok.get('/locations')).items
    const { id } = await supervisor.ok.post('/count-sessions', { locationId })
    await technician.ok.post(`/count-sessions/${id}/lines`, {
      clientId: randomUUID(),
      productId,
      countedQty: 2.25,
    })

    const issue = await firstRecordOf(supervisor, 'issues')
    assert.deepEqual(
      [issue.description, issue.capturedAt],
      [description, new Date('2026-01-16T03:00Z')]
    )
    const issuesOn = async (date) =>
      String(await supervisor.ok.get(`/exports/issues?from=${date}&to=${date}`))
    assert.match(await issuesOn('2026-01-15'), /"'=1\+1 leaks/)
    assert.doesNotMatch(await issuesOn('2026-01-16'), /leaks/)
    const line = await firstRecordOf(await addUser('executive'), 'counts')
    assert.deepEqual(
      [line.productCode, line.expectedQty, line.variance, line.variancePercent],
      ['0042', 2.5, -0.25, -10]
    )

    for (const [user, kind] of [
      [technician, 'issues'],
      [technician, 'counts'],
      [admin, 'issues'],
      [supervisor, 'users'],
    ]) {
      assertRefused(await user.get(`/exports/${kind}`), 403, 'forbidden')
    }
  })

  it('gives a template that holds the headings and nothing else', async (t) => {
    const { admin } = await setUp(t)
    const template = await admin.ok.get('/imports/stock/template?format=xlsx')
    assert.deepEqual(await readSheet(template), [
      ['productCode', 'locationCode', 'qty'],
    ])
  })
})
