import { DEMO_PASSWORD } from '../../dev/accounts.js'
import { emailOf } from '../../dev/plant/people.js'
import { buildStandIn } from '../../dev/standIn.js'
import { launchBrowser } from './browser.js'
import { buildEmptyPlant } from './emptyPlant.js'
import { asOffice, deskSize } from './office.js'
import { asPhone } from './phone.js'
import { signedInAs } from './plant.js'

// A fresh demo plant on a free port, and a browser, for as long as the test `t` runs.
export async function openDemo(
  t,
  { browserArgs, isEmpty, days = 1, ...options } = {}
) {
  const demo = await (isEmpty
    ? buildEmptyPlant()
    : buildStandIn({ days, ...options }))
  t.after(() => demo.app.close())
  const origin = await demo.app.listen({ host: '127.0.0.1', port: 0 })
  const openPage = await launchBrowser(t, browserArgs)

  return {
    ...demo,
    origin,
    newPage: (pageOptions) => openPage.blank(origin, pageOptions),
    openPage: (path, pageOptions) => openPage(origin + path, pageOptions),

    // The app, signed in as `login` if one is given.
    async phoneOf(login, pageOptions) {
      const phone = asPhone(await openPage(origin, pageOptions))
      if (!login) return phone
      await phone.signIn(emailOf(login), DEMO_PASSWORD)
      await phone.find('tab', 'Me').waitFor()
      return phone
    },

    // The back office, signed in as the admin.
    async office(pageOptions) {
      const office = asOffice(
        await openPage(`${origin}/office/`, { ...deskSize, ...pageOptions })
      )
      await office.signIn(emailOf('admin'), DEMO_PASSWORD)
      await office.find('button', 'Sign out').waitFor()
      return office
    },

    clientOf: (login) => signedInAs(demo, demo.users[login]),
  }
}
