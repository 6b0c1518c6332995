import assert from 'node:assert/strict'
import { randomUUID } from 'node:crypto'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { fakeCamera } from '#test/fakeCamera.js'
import { drawnPhoto } from '#test/photos.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { emailOf } from '../../dev/plant/people.js'

async function report(phone, symptom, button = 'Send report') {
  await phone.tap('Report issue')
  await phone.choose(symptom)
  await phone.tap(button)
}

const issuesSaying = async (demo, words) =>
  (await (await demo.clientOf('supervisor')).ok.get('/issues')).items.filter(
    ({ description }) => description.includes(words)
  )

// Playwright counts what has scrolled out of its box as visible.
const isInSight = (locator) =>
  locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) =>
          resolve(entry.isIntersecting)
        ).observe(element)
      )
  )

test('a report takes three photos, and a supervisor finds it by filter and rejects it', async (t) => {
  const picture = await drawnPhoto(640, 480).toBuffer()
  const demo = await openDemo(t, { browserArgs: await fakeCamera(t, picture) })
  const phone = await demo.phoneOf('supervisor', {
    viewport: { width: 320, height: 568 },
  })
  await phone.openPress('P-12')
  await phone.tap('Report issue')
  await phone.addLibraryPhoto(picture)
  for (const number of [2, 3]) {
    await phone.tap('Camera')
    await phone.tap('Take photo')
    await phone.see(`${number} of 3`)
  }
  assert.equal(await phone.find('button', 'Camera').count(), 0)

  await phone.tap('Send report')
  await eventually(() => isInSight(phone.find('radio', 'Mould')))
  await phone.choose('Burst')
  await phone.tap('Send report')
  await phone.find('button', /has burst.*Open/).waitFor()

  await phone.choose('Open')
  await phone.tap('Severity')
  await phone.tap('Critical')
  await phone.tap('Press')
  await phone.type('Press or bladder', 'p12')
  await phone.tap(/^P-12/)
  await phone.stopSeeing('Steam leak at the upper platen hose.')
  await phone.tap(/has burst/)
  await phone.find('button', 'Open photo 3').waitFor()
  await phone.tap('Reject')
  await phone.tap('Reject issue')
  await phone.see('Write a note for the person who reported it.')
  await phone.type('Note', 'Reported twice.')
  await phone.tap('Reject issue')
  await phone.see('Issue rejected')
  await phone.tap('Back')
  await phone.see('No issue matches')

  const [issue] = await issuesSaying(demo, 'has burst')
  assert.deepEqual([issue.status, issue.photoUrls.length], ['rejected', 3])
})

test('a refused report is fixed with its photo, or discarded', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('employee')
  const withUnknownPress = (route) =>
    route.continue({
      postData: { ...route.request().postDataJSON(), pressId: randomUUID() },
    })
  await phone.page.route(/\/api\/issues$/, withUnknownPress, { times: 2 })

  await report(phone, 'Crease')
  await phone.tap('1 needs attention')
  await phone.see('This press is not registered.')
  await phone.tap('Discard')
  await phone.see('Discard this?')
  await phone.tap('Discard')
  await phone.see('Everything is sent')

  await phone.tap('Back')
  await phone.tap('Report issue')
  await phone.choose('Burst')
  await phone.addLibraryPhoto(await drawnPhoto(640, 480).toBuffer())
  await phone.tap('Send report')
  await phone.tap('1 needs attention')
  await phone.tap('Fix')
  await phone.see('1 of 3')
  await phone.tap('Send report')
  await phone.find('button', /has burst.*Open/).waitFor()

  const fixed = await issuesSaying(demo, 'has burst')
  assert.deepEqual(
    fixed.map(({ photoUrls }) => photoUrls.length),
    [1]
  )
  assert.deepEqual(await issuesSaying(demo, 'A crease'), [])
})

test('on a shared phone, an unsent report waits unseen for its author', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await phone.see('P-01')
  await phone.setOffline(true)
  await report(phone, 'Burst', 'Save and send when online')
  await phone.openTab('Me')
  await phone.tap('Sign out')
  await phone.tap('Sign out anyway')
  await phone.see('Forgot password?')
  await phone.setOffline(false)

  await phone.signIn(emailOf('employee'), DEMO_PASSWORD)
  await phone.see('P-01')
  await phone.openTab('Me')
  await phone.see('Everything is sent')
  await phone.tap('Change password')
  await phone.type('Current password', 'not the right one')
  await phone.type('New password', 'known only to Linh')
  await phone.tap('Save password')
  await phone.see('That is not your current password.')
  await phone.type('Current password', DEMO_PASSWORD)
  await phone.tap('Save password')
  await phone.tap('Sign out')
  assert.deepEqual(await issuesSaying(demo, 'has burst'), [])

  await phone.signIn(emailOf('technician'), DEMO_PASSWORD)
  await phone.openTab('Issues')
  await phone.find('button', /has burst.*Open/).waitFor()
})

test("the browser's back button asks before it drops a form, and a link opens only what its reader may see", async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('employee')
  await phone.openPress('P-12')
  await phone.tap('Report issue')
  await phone.choose('Burst')
  await phone.page.goBack()
  await phone.tap('Keep editing')
  assert.ok(await phone.find('radio', 'Burst').isChecked())
  await phone.page.goBack()
  await phone.tap('Discard')
  await phone.see('History')
  await phone.page.goBack()
  await phone.see('All lines')

  const [colleagues] = await issuesSaying(demo, 'upper platen hose')
  await phone.page.goto(`${demo.origin}/issues/${colleagues.id}`)
  await phone.see('This record does not exist, or you may not see it.')
  await phone.tap('Back')
  await phone.see('All lines')
})
