import axe from 'axe-core'

const QUIET_FRAMES = 6
const FAILED_REQUEST = /^Failed to load resource/
const HARMLESS = [
  'Service Worker registration blocked by Playwright',
  // Chromium notes this whenever axe-core or autofill measures a covered screen.
  'Rendering was performed in a subtree hidden by content-visibility.',
]
const isStream = (request) => request.url().endsWith('/api/events')

// Runs in the page. Ends once nothing has changed or moved for so many frames.
async function untilStill(frames) {
  let left = frames
  const observer = new MutationObserver(() => (left = frames))
  observer.observe(document, {
    subtree: true,
    childList: true,
    attributes: true,
  })
  const isMoving = ({ playState, effect }) =>
    playState === 'running' && effect.getTiming().iterations !== Infinity
  while (left-- > 0 || document.getAnimations().some(isMoving))
    await new Promise(requestAnimationFrame)
  observer.disconnect()
  await document.fonts.ready
}

// Runs in the page.
const hasCameraFrames = () =>
  [...document.querySelectorAll('video')].every(
    (video) => video.readyState >= video.HAVE_CURRENT_DATA
  )

async function accessFaults(page) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source)
  const violations = await page.evaluate(async () => {
    const options = { resultTypes: ['violations'], preload: false }
    return (await window.axe.run(options)).violations
  })
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html }) => `${id}: ${help}: ${html.slice(0, 200)}`)
    )
}

// `expectsFailures` lets the browser note in its console that a request failed.
export function watchPage(page, { expectsFailures }) {
  const logged = []
  const underWay = new Set()
  page.on('request', (request) => isStream(request) || underWay.add(request))
  page.on('requestfinished', (request) => underWay.delete(request))
  page.on('requestfailed', (request) => underWay.delete(request))
  page.on('console', (line) => {
    if (HARMLESS.some((start) => line.text().startsWith(start))) return
    if (expectsFailures && FAILED_REQUEST.test(line.text())) return
    logged.push(`console: ${line.text()} (${line.location().url})`)
  })

  return {
    async settle() {
      await page.waitForFunction(() => document.body.innerText.trim())
      do await page.evaluate(untilStill, QUIET_FRAMES)
      while (underWay.size > 0)
      await page.waitForFunction(hasCameraFrames)
    },
    accessFaults: () => accessFaults(page),
    takeConsole: () => logged.splice(0),
  }
}
