import { DEMO_PASSWORD } from '../../../dev/accounts.js'
import { emailOf } from '../../../dev/plant/people.js'

const signedOut = { login: null, states: ['filled'] }

const signInAs =
  (login) =>
  async (phone, { t }) => {
    await phone.type(t('signIn.email'), emailOf(login))
    await phone.type(t('signIn.password'), DEMO_PASSWORD)
    await phone.tap(t('signIn.submit'))
  }

// The demo's people have all chosen their passwords, so the answer is changed on its way.
async function signInForTheFirstTime(phone, context) {
  await phone.page.route(/\/api\/(auth\/login|me)$/, async (route) => {
    const json = await (await route.fetch()).json()
    Object.assign(json.user ?? json, { mustChangePassword: true })
    await route.fulfill({ json })
  })
  await signInAs('employee')(phone, context)
  await phone.see(context.t('password.first.intro'))
}

async function queueReport(phone, { t }) {
  await phone.choose(t('symptoms.pinhole_leak.label'))
  await phone.tap(new RegExp(`${t('report.send')}|${t('report.sendLater')}`))
  await phone.text(t('symptoms.pinhole_leak.text')).first().click()
  await phone.find('heading', t('outbox.title')).waitFor()
}

const refuseReports = ({ page }) =>
  page.route(/\/api\/issues$/, (route) =>
    route.fulfill({ status: 422, json: { error: { code: 'unknown_press' } } })
  )

export default [
  { name: 'sign-in', path: '/sign-in', ...signedOut },
  {
    name: 'forgot-password',
    path: '/sign-in',
    ...signedOut,
    reach: (phone, { t }) => phone.tap(t('signIn.forgot')),
  },
  {
    name: 'server',
    path: '/sign-in',
    ...signedOut,
    reach: (phone, { t }) => phone.tap(t('server.title')),
  },
  {
    name: 'sign-in',
    path: '/sign-in',
    login: null,
    states: ['offline'],
    act: signInAs('employee'),
  },
  {
    name: 'first-password',
    path: '/sign-in',
    ...signedOut,
    reach: signInForTheFirstTime,
    leavesTraces: true,
  },
  {
    name: 'users',
    path: '/?pane=users',
    login: 'admin',
    states: ['filled', 'failing', 'offline'],
  },
  {
    name: 'outbox',
    path: '/report-issue',
    states: ['failing'],
    reach: refuseReports,
    act: queueReport,
    leavesTraces: true,
  },
  {
    name: 'outbox',
    path: '/report-issue',
    states: ['offline'],
    act: queueReport,
    leavesTraces: true,
  },
  { name: 'outbox', path: '/outbox', states: ['empty'] },
  { name: 'me', path: '/?pane=me' },
  { name: 'password', path: '/password', states: ['filled'] },
]
