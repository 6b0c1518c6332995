import { openDemo } from '#test/demo.js'
import { fakeCamera } from '#test/fakeCamera.js'
import { addPhotos } from '../../dev/plant/photos/index.js'
import { paint } from '../../dev/plant/photos/paint.js'
import { crackedBladder } from '../../dev/plant/photos/scenes.js'
import { devices, wordsIn } from './devices.js'
import { watchPage } from './watchPage.js'

// All but what keeps a user signed in.
const FAILING = /\/api\/(?!(me|health|events)$)/
const serverFault = {
  status: 500,
  json: {
    error: {
      code: 'server_error',
      message: wordsIn('en')('errors.server_error'),
    },
  },
}

// Shows the screens of one plant, one after another, in as few pages as it can.
export async function openStudio(test, plantOptions = {}) {
  const browserArgs = await fakeCamera(test, await paint(crackedBladder))
  const plant = await openDemo(test, { days: 8, browserArgs, ...plantOptions })
  if (!plantOptions.isEmpty) await addPhotos(plant)
  const sessions = {}
  let stage = null

  // What a browser holds once signed in, less the answers that it has cached.
  async function signIn({ device, login }) {
    const context = (await devices[device].signIn(plant, login)).page.context()
    const storage = await context.storageState()
    await context.close()
    for (const site of storage.origins) {
      site.localStorage = site.localStorage.filter(
        ({ name }) => !name.startsWith('cache.')
      )
    }
    return storage
  }

  async function openStage(screen, { state, language }) {
    const who = `${screen.device} ${screen.login}`
    if (screen.login) sessions[who] ??= await signIn(screen)
    const page = await plant.newPage({
      storageState: sessions[who],
      locale: language === 'en' ? 'en-GB' : language,
      permissions: ['camera'],
    })
    if (state === 'failing')
      await page.route(FAILING, (route) => route.fulfill(serverFault))
    const expectsFailures = state === 'failing' || state === 'offline'
    return { page, ...watchPage(page, { expectsFailures }) }
  }

  // Gives the `page` with the screen in view, and what watchPage gives.
  return async function show(screen, { state, language, size }) {
    const { device, login, path, reach, act } = screen
    const address = typeof path === 'function' ? await path(plant) : path
    const key = [device, login, state, language].join()
    const isReused = stage?.key === key
    if (!isReused) {
      await stage?.page.context().close()
      stage = await openStage(screen, { state, language })
    }
    const { page, settle } = stage
    const driver = devices[device].drive(page)
    const t = wordsIn(language)
    stage.key = null

    await page.setViewportSize(size)
    await page.context().setOffline(false)
    if (isReused && login)
      await devices[device].moveOn(driver, address, { t, settle })
    else await page.goto(plant.origin + address)
    await settle()

    const cutOff =
      state === 'offline' && (() => page.context().setOffline(true))
    for (const step of [reach, cutOff, act].filter(Boolean)) {
      await step(driver, { t, plant, state })
      await settle()
    }
    if (!screen.leavesTraces) stage.key = key
    return stage
  }
}
