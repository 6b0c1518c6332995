import assert from 'node:assert/strict'
import { it } from 'node:test'
import { DAY } from '#rules/time.js'
import { onEachEngine } from '#test/engines.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue, openPlant } from '#test/plant.js'
import { pruneUnattached } from './pruneUnattached.js'

onEachEngine('unattached photos', (engine) => {
  it('go after a week, yet one that a phone sends again still arrives', async (t) => {
    const { addUser, db } = await openPlant(t, engine)
    const { get, ok } = await addUser('technician')
    const bytes = await drawnPhoto(40, 30).toBuffer()
    const upload = async (form) => (await ok.post('/photos', form)).url
    const statusesOf = (urls) =>
      Promise.all(urls.map(async (url) => (await get(url)).status))

    const [early, late] = [photoForm(bytes), photoForm(bytes)]
    const urls = [
      await upload(photoForm(bytes)),
      await upload(early),
      await upload(late),
    ]
    const issue = await ok.post('/issues', anIssue({ photoUrls: [urls[0]] }))

    t.mock.timers.enable({ apis: ['Date'], now: Date.now() + 8 * DAY })
    await upload(early)
    await pruneUnattached(db)
    assert.deepEqual(await statusesOf(urls), [200, 200, 404])

    const attach = (url) => ok.post(`/issues/${issue.id}/photos`, { url })
    await attach(urls[1])
    const { photoUrls } = await attach(await upload(late))
    assert.deepEqual(await statusesOf(photoUrls), [200, 200, 200])
  })
})
