import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { it } from 'node:test'
import sharp from 'sharp'
import { assertRefused } from '#test/client.js'
import { onEachEngine } from '#test/engines.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue, openPlant } from '#test/plant.js'

const small = await drawnPhoto(80, 60).toBuffer()

onEachEngine('photos', (engine) => {
  async function setUp(t) {
    const plant = await openPlant(t, engine)
    const technician = await plant.addUser('technician')
    const upload = async (bytes = small) =>
      (await technician.ok.post('/photos', photoForm(bytes))).url
    return { ...plant, technician, upload }
  }

  it('turns a photo upright, fits it in 1600 px and strips its metadata', async (t) => {
    const { technician, upload } = await setUp(t)
    const sideways = await drawnPhoto(1800, 1200)
      .withMetadata({ orientation: 6 })
      .toBuffer()
    const { body } = await technician.get(await upload(sideways))
    const { width, height, exif } = await sharp(body).metadata()
    assert.deepEqual([width, height, exif], [1067, 1600, undefined])
    const [red] = await sharp(body)
      .extract({ left: 1050, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer()
    assert.ok(red > 230, 'a quarter turn takes the mark to the top right')
  })

  it('shows a photo only to those who may see its issue', async (t) => {
    const { technician, guest, addUser, upload } = await setUp(t)
    const [supervisor, colleague] = [
      await addUser('supervisor'),
      await addUser('technician'),
    ]
    const url = await upload()
    assertRefused(await supervisor.get(url), 404, 'not_found')
    assertRefused(
      await colleague.post('/issues', anIssue({ photoUrls: [url] })),
      422,
      'unknown_photo'
    )
    await technician.ok.post('/issues', anIssue({ photoUrls: [url] }))
    assert.equal((await supervisor.get(url)).status, 200)
    assertRefused(await colleague.get(url), 404, 'not_found')
    assertRefused(await guest.get(url), 401, 'sign_in_needed')
  })

  it('takes three photos after the report, each once, also when it is closed', async (t) => {
    const { technician, addUser, upload } = await setUp(t)
    const supervisor = await addUser('supervisor')
    const { id } = await technician.ok.post('/issues', anIssue())
    await supervisor.ok.post(`/issues/${id}/reject`, { note: 'Known' })
    const attach = (url) => technician.post(`/issues/${id}/photos`, { url })
    const urls = [await upload(), await upload(), await upload()]
    for (const url of urls) await attach(url)
    assert.deepEqual((await attach(urls[0])).body.photoUrls, urls)
    assertRefused(await attach(await upload()), 422, 'too_many_photos')
  })

  it('stores a repeated upload once, and refuses what is no photo', async (t) => {
    const { technician } = await setUp(t)
    const send = (...form) => technician.post('/photos', photoForm(...form))
    const clientId = randomUUID()
    const [first, again] = [
      await send(small, clientId),
      await send(small, clientId),
    ]
    assert.deepEqual(
      [first.status, again.status, again.body],
      [201, 200, first.body]
    )

    const drawing =
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'
    for (const bytes of ['', 'plain text', drawing, small.subarray(0, 400)]) {
      assertRefused(await send(bytes), 422, 'not_a_photo', 'file')
    }
    assertRefused(await send(small, 'not-a-uuid'), 422, 'invalid', 'clientId')
    assertRefused(await send(Buffer.alloc(11 * 2 ** 20)), 413, 'too_large')
    assertRefused(await technician.post('/photos', {}), 400, 'bad_request')
  })
})
