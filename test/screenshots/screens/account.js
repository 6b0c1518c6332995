import { DEMO_PASSWORD } from '../../../dev/accounts.js'
import { emailOf } from '../../../dev/plant/people.js'
import { answerWith, filled, inTurn, tap } from './steps.js'

const signedOut = { login: null, states: filled }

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

const refuseReports = answerWith(/\/api\/issues$/, {
  status: 422,
  json: { error: { code: 'unknown_press' } },
})

// This plant has no mail server, and the form shows only where there is one.
const openResetForm = inTurn(
  answerWith(/\/api\/health$/, { json: { sendsMail: true } }),
  tap('signIn.forgot'),
  (phone, { t }) => phone.type(t('signIn.email'), emailOf('nobody'))
)

export default [
  { name: 'sign-in', path: '/sign-in', ...signedOut },
  {
    name: 'language',
    path: '/sign-in',
    ...signedOut,
    reach: (phone) => phone.tap(/English|Español|Tiếng Việt/),
  },
  {
    name: 'forgot-password',
    path: '/sign-in',
    ...signedOut,
    reach: openResetForm,
    leavesTraces: true,
  },
  {
    name: 'link-sent',
    path: '/sign-in',
    ...signedOut,
    reach: openResetForm,
    act: tap('forgot.submit'),
    leavesTraces: true,
  },
  {
    name: 'no-mail',
    path: '/sign-in',
    ...signedOut,
    reach: tap('signIn.forgot'),
  },
  {
    name: 'server',
    path: '/sign-in',
    ...signedOut,
    reach: tap('server.title'),
  },
  {
    name: 'scan-server',
    path: '/sign-in',
    ...signedOut,
    reach: inTurn(tap('server.title'), tap('server.scan')),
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
  {
    name: 'discard-unsent',
    path: '/report-issue',
    states: ['failing'],
    reach: refuseReports,
    act: inTurn(queueReport, tap('common.discard')),
    leavesTraces: true,
  },
  {
    name: 'sign-out',
    path: '/report-issue',
    states: ['offline'],
    act: inTurn(
      queueReport,
      tap('common.back'),
      (phone, { t }) => phone.tap(t('tabs.Me'), 'tab'),
      tap('me.signOut')
    ),
    leavesTraces: true,
  },
  { name: 'outbox', path: '/outbox', states: ['empty'] },
  { name: 'me', path: '/?pane=me' },
  { name: 'password', path: '/password', states: filled },
]
