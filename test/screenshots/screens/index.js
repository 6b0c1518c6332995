import account from './account.js'
import alerts from './alerts.js'
import dashboard from './dashboard.js'
import inventory from './inventory.js'
import office from './office.js'
import work from './work.js'

export const states = ['filled', 'empty', 'failing', 'offline']

// Each area lists its screens, as:
//   name
//   path: its address, or a function of the plant (see openDemo) that gives it.
//   login: who looks at it, or null for nobody.
//   states: those that it has. "empty" is a plant with people and nothing else.
//   reach(driver, { t, plant, state }): taps that lead there from `path`.
//   act(driver, { t, plant, state }): the same, once the connection is cut.
//   leavesTraces: its steps leave something on the device, such as an outbox
//     item, so the next screen needs a new page. That is slow.
// The driver is asPhone's or asOffice's, and `t` gives the app's words in the
// language of the picture. All screens share one plant, so steps change no record.
const areas = { account, work, alerts, inventory, dashboard, office }

export const screens = Object.entries(areas).flatMap(([area, list]) =>
  list.map((screen) => ({
    login: area === 'office' ? 'admin' : 'supervisor',
    states,
    ...screen,
    name: `${area}/${screen.name}`,
    device: area === 'office' ? 'desk' : 'phone',
  }))
)
