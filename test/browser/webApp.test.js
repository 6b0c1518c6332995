import assert from 'node:assert/strict'
import { once } from 'node:events'
import { readFile } from 'node:fs/promises'
import { createServer } from 'node:http'
import { test } from 'node:test'
import { openDemo } from '#test/demo.js'
import { eventually } from '#test/eventually.js'
import { drawnPhoto } from '#test/photos.js'
import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { emailOf } from '../../dev/plant/people.js'

const DESCRIPTION = 'Steam at the lower clamp ring.'
const NEXT_TITLE = 'Treadshift, next release'

const built = (name) =>
  readFile(new URL(`../../app/dist/${name}`, import.meta.url), 'utf8')

// The two files that differ when a build changes only the page's title.
async function nextRelease() {
  const page = await built('index.html')
  const worker = await built('service-worker.js')
  return {
    '/index.html': ['text/html', page.replace(/(?<=<title>)[^<]+/, NEXT_TITLE)],
    '/service-worker.js': [
      'text/javascript',
      worker.replace(/(?<="index\.html",revision:")\w+/, 'next'),
    ],
  }
}

// A second address for the demo, where a test can swap files and drop reports.
async function openFrontDoor(t, { app }) {
  const door = { files: {}, takesReports: false }
  const server = createServer((request, response) => {
    const { method, url } = request
    if (method === 'POST' && url === '/api/issues' && !door.takesReports)
      return response.destroy()
    if (!door.files[url]) return app.routing(request, response)
    const [type, text] = door.files[url]
    response.writeHead(200, { 'content-type': type }).end(text)
  }).listen(0, '127.0.0.1')
  t.after(() => server.close().closeAllConnections())
  await once(server, 'listening')
  door.origin = `http://127.0.0.1:${server.address().port}`
  return door
}

async function writeReport(phone) {
  await phone.tap('Report issue')
  await phone.choose('Safety')
  await phone.choose('High')
  await phone.type('Description', DESCRIPTION)
  await phone.addLibraryPhoto(await drawnPhoto().toBuffer())
}

async function assertArrivesOnce(demo) {
  const technician = await demo.clientOf('technician')
  const copies = await eventually(async () => {
    const { items } = await technician.ok.get('/issues')
    const found = items.filter(({ description }) => description === DESCRIPTION)
    return found[0]?.photoUrls.length === 1 && found
  })
  assert.equal(copies.length, 1)
}

test('the web build installs, and updates itself without losing a waiting report', async (t) => {
  const demo = await openDemo(t)
  const door = await openFrontDoor(t, demo)
  const phone = await demo.phoneOf(null, { serviceWorkers: 'allow' })
  const { page } = phone
  await page.goto(door.origin)
  await phone.signIn(emailOf('technician'), DEMO_PASSWORD)
  await phone.waitUntilInstalled()

  const browser = await page.context().newCDPSession(page)
  const { errors, data } = await browser.send('Page.getAppManifest')
  assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone'])
  const { installabilityErrors } = await browser.send(
    'Page.getInstallabilityErrors'
  )
  // The test's own private window is all that stands in the way.
  assert.deepEqual(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    []
  )

  await writeReport(phone)
  door.files = await nextRelease()
  await phone.setHidden(false)
  const isReleaseWaiting = () =>
    page.evaluate(async () =>
      Boolean((await navigator.serviceWorker.ready).waiting)
    )
  await eventually(isReleaseWaiting)

  // With a form open, putting the phone away must not reload it.
  await phone.setHidden(true)
  await phone.setHidden(false)
  await phone.tap(/Send report|Save and send/)
  await phone.see('pending')
  assert.ok(await isReleaseWaiting())

  await Promise.all([page.waitForEvent('load'), phone.setHidden(true)])
  assert.equal(await page.title(), NEXT_TITLE)
  await phone.see('pending')

  door.takesReports = true
  await assertArrivesOnce(demo)
})

// Noise, which the browser cannot compress, until each store refuses more.
async function fillCaches() {
  for (let size = 2 ** 20, key = 0; size >= 1;) {
    try {
      localStorage.setItem(`cache.${key++}`, 'x'.repeat(size))
    } catch {
      size /= 2
    }
  }
  const database = await new Promise((resolve) => {
    indexedDB.open('treadshift-cache').onsuccess = ({ target }) =>
      resolve(target.result)
  })
  const fits = (size) =>
    new Promise((resolve) => {
      const transaction = database.transaction('entries', 'readwrite')
      const noise = crypto.getRandomValues(new Uint8Array(size))
      transaction.objectStore('entries').put(noise, crypto.randomUUID())
      transaction.oncomplete = () => resolve(true)
      transaction.onabort = () => resolve(false)
    })
  for (const size of [60_000, 2000]) while (await fits(size));
}

test("a report and its photo are saved when the caches have filled the browser's storage", async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf()
  const browser = await phone.page.context().newCDPSession(phone.page)
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin: demo.origin,
    quotaSize: 3_000_000,
  })
  await phone.signIn(emailOf('technician'), DEMO_PASSWORD)
  await writeReport(phone)
  await phone.setOffline(true)
  await phone.page.evaluate(fillCaches)

  await phone.tap(/Send report|Save and send/)
  await phone.see('pending')
  await phone.setOffline(false)
  await assertArrivesOnce(demo)
})

test('an unchanged refresh is a bare 304, and the next user starts afresh', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  async function openIssues() {
    await phone.openTab('Curing presses')
    const [response] = await Promise.all([
      phone.page.waitForResponse(/\/api\/issues(\?|$)/),
      phone.openTab('Issues'),
    ])
    return response.status()
  }
  const { items } = await (await demo.clientOf('technician')).ok.get('/issues')

  assert.equal(await openIssues(), 200)
  await phone.see(items[0].description)
  assert.equal(await openIssues(), 304)
  await phone.see(items[0].description)

  await phone.openTab('Me')
  await phone.tap('Sign out')
  await phone.signIn(emailOf('technician'), DEMO_PASSWORD)
  await phone.openTab('Work')
  assert.equal(await openIssues(), 200)
})

test('a 403 for a photo signs the user out like any other', async (t) => {
  const demo = await openDemo(t)
  const phone = await demo.phoneOf('technician')
  await writeReport(phone)
  await phone.tap('Send report')
  await assertArrivesOnce(demo)

  const json = { error: { code: 'not_registered' } }
  await phone.page.route('**/api/photos/*', (route) =>
    route.fulfill({ status: 403, json })
  )
  await phone.tap(new RegExp(`${DESCRIPTION}.*Open`))
  await phone.see('Account not registered')
})
