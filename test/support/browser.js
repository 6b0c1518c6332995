import assert from 'node:assert/strict'
import { chromium } from 'playwright-core'
import { chromiumPath } from './chromium.js'

const PATIENCE = 45_000

async function photographPages(browser, testName) {
  const pages = browser.contexts().flatMap((context) => context.pages())
  const name = testName.replace(/\W+/g, '-')
  await Promise.allSettled(
    pages.map((page, index) =>
      page.screenshot({ path: `screenshots/failed/${name}-${index}.png` })
    )
  )
}

// Gives a function that opens a page with storage of its own, as on another phone.
// All close when the test `t` ends, which fails if a page threw or called another host.
export async function launchBrowser(t, args = []) {
  const browser = await chromium.launch({
    executablePath: chromiumPath,
    args: ['--disable-gpu', ...args],
  })
  const faults = []
  t.after(async () => {
    if (t.passed === false) await photographPages(browser, t.name)
    await browser.close()
    assert.deepEqual(faults, [])
  })

  async function newPage(url, options) {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: 'en-GB',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
      ...options,
    })
    context.setDefaultTimeout(PATIENCE)
    context.on('weberror', (error) => faults.push(error.error().stack))
    context.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url())
      if (protocol.startsWith('http') && hostname !== new URL(url).hostname)
        faults.push(`Called ${request.url()}`)
    })
    return context.newPage()
  }

  async function openPage(url, options) {
    const page = await newPage(url, options)
    await page.goto(url)
    return page
  }
  // `blank` leaves it to the caller to go there.
  return Object.assign(openPage, { blank: newPage })
}

// Much cheaper than loading the page again.
export const moveTo = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address)
    dispatchEvent(new PopStateEvent('popstate'))
  }, path)
