import {
  choose,
  denyCamera,
  filled,
  inTurn,
  ofARecord,
  pressKeys,
  scan,
  tap,
} from './steps.js'

const pressPath = ({ presses }) => `/presses/${presses['P-12'].id}`
const editPath = (plant) => `${pressPath(plant)}/edit`

// The address of the first record that the server lists.
const firstOf = (path, query) => async (plant) => {
  const client = await plant.clientOf('supervisor')
  return `${path}/${(await client.ok.get(`${path}?${query}`)).items[0].id}`
}

const issueWithPhotos = firstOf('/issues', 'status=open&severity=high')
const reportPath = ({ presses }) =>
  `/report-issue?pressId=${presses['P-12'].id}`

const typeHighTotal = inTurn(
  (phone) => phone.tap(/^P-01/),
  pressKeys('412'),
  tap('common.back')
)

// The server recovers, and then answers as if a colleague had saved first.
async function outdateEdits(phone, { t }) {
  const refusal = { status: 409, json: { error: { code: 'press_changed' } } }
  await phone.page.route(/\/api\/presses/, (route, request) =>
    request.method() === 'PUT' ? route.fulfill(refusal) : route.continue()
  )
  await phone.tap(t('common.retry'))
}

async function fillInReport(phone, { t }) {
  await phone.choose(t('symptoms.pinhole_leak.label'))
  for (const number of [1, 2]) {
    await phone.tap(t('photos.camera'))
    await phone.tap(t('photos.take'))
    await phone.find('button', t('photos.remove', { number })).waitFor()
  }
}

const presses = [
  { name: 'presses', path: '/?pane=presses' },
  {
    name: 'shift-menu',
    path: '/?pane=presses',
    states: filled,
    reach: tap('presses.shift.button'),
  },
  {
    name: 'scan-label',
    path: '/?pane=presses',
    states: filled,
    reach: inTurn(tap('tags.scan'), scan('X-404')),
  },
  {
    name: 'scan-without-camera',
    path: '/?pane=presses',
    states: filled,
    reach: inTurn(denyCamera, tap('tags.scan')),
    leavesTraces: true,
  },
  {
    name: 'down-presses',
    path: '/?pane=presses',
    states: filled,
    reach: (phone, { t }) =>
      phone.tap(new RegExp(t('presses.counters.down')), 'checkbox'),
    leavesTraces: true,
  },
  {
    name: 'down-press',
    path: ({ presses }) => `/presses/${presses['P-10'].id}`,
    states: filled,
  },
  { name: 'press', path: pressPath, states: ofARecord },
  { name: 'edit-press', path: editPath, states: ['failing'] },
  {
    name: 'edit-press',
    path: editPath,
    states: ['filled', 'offline'],
    async act(phone, { t, state }) {
      await phone.choose(t('pressStatuses.down'))
      if (state === 'offline') await phone.choose(t('reasons.steam_leak'))
      await phone.tap(t('common.save'))
    },
  },
  {
    name: 'change-bladder',
    path: editPath,
    states: filled,
    async reach(phone, { t }) {
      await phone.choose(t('pressEdit.scrap'))
      await phone.choose(/^B-231/)
    },
  },
  {
    name: 'spares',
    path: editPath,
    states: filled,
    async reach(phone, { t }) {
      await phone.choose(t('pressEdit.toStock'))
      await phone.tap(/\(\d+\)$/)
    },
  },
  {
    name: 'other-size',
    path: editPath,
    states: filled,
    async reach(phone, { t }) {
      await phone.choose(t('pressEdit.toStock'))
      await phone.tap(/\(\d+\)$/)
      await phone.type(t('pressEdit.searchSpares'), 'SUV')
      await phone
        .find('radio', /SUV-18/)
        .first()
        .click()
    },
  },
  {
    name: 'scan-tag',
    path: editPath,
    states: filled,
    reach: inTurn(
      choose('pressEdit.toStock'),
      tap('pressEdit.scanTag'),
      scan('B-118')
    ),
  },
  {
    name: 'earlier-change',
    path: editPath,
    states: filled,
    reach: inTurn(choose('pressEdit.earlier'), (phone) =>
      phone.find('button', /^−5/).click()
    ),
  },
  {
    name: 'press-changed',
    path: editPath,
    states: ['failing'],
    reach: inTurn(
      outdateEdits,
      choose('pressStatuses.idle'),
      tap('common.save')
    ),
    leavesTraces: true,
  },
  { name: 'bladder', path: firstOf('/bladders', 'q=B-204'), states: ofARecord },
  { name: 'bladders-due', path: '/bladders-due' },
  { name: 'cure-sheet', path: '/cure-sheet' },
  {
    name: 'cure-totals',
    path: '/cure-sheet',
    states: filled,
    reach: tap('cureSheet.start'),
  },
  {
    name: 'unsaved-totals',
    path: '/cure-sheet',
    states: filled,
    reach: typeHighTotal,
    leavesTraces: true,
  },
  {
    name: 'high-total',
    path: '/cure-sheet',
    states: filled,
    reach: typeHighTotal,
    act: tap('cureSheet.save', { count: 1 }),
    leavesTraces: true,
  },
  {
    name: 'discard-totals',
    path: '/cure-sheet',
    states: filled,
    reach: typeHighTotal,
    act: tap('common.discard'),
    leavesTraces: true,
  },
]

const issues = [
  { name: 'issues', path: '/?pane=issues' },
  {
    name: 'severity',
    path: '/?pane=issues',
    states: filled,
    reach: tap('issues.severity'),
  },
  {
    name: 'issue',
    path: issueWithPhotos,
    states: ofARecord,
  },
  {
    name: 'photo',
    path: issueWithPhotos,
    states: filled,
    reach: (phone, { t }) => phone.tap(t('photos.open', { number: 1 })),
  },
  {
    name: 'resolve-issue',
    path: firstOf('/issues', 'status=acknowledged'),
    states: filled,
    reach: tap('issues.actions.resolve'),
  },
  {
    name: 'reject-issue',
    path: issueWithPhotos,
    states: filled,
    reach: tap('issues.actions.reject'),
    act: tap('issues.confirm.reject'),
  },
  { name: 'report-issue', path: '/report-issue', states: ['empty', 'failing'] },
  {
    name: 'report-issue',
    path: reportPath,
    states: ['filled', 'offline'],
    reach: fillInReport,
  },
  {
    name: 'unfinished-report',
    path: '/report-issue',
    states: filled,
    reach: tap('report.send'),
  },
  {
    name: 'symptoms',
    path: reportPath,
    states: filled,
    reach: inTurn(tap('common.more'), choose('symptoms.spill.label')),
  },
  {
    name: 'abandon-report',
    path: reportPath,
    states: filled,
    reach: inTurn(choose('symptoms.burst.label'), tap('common.back')),
  },
  {
    name: 'camera',
    path: reportPath,
    states: filled,
    reach: tap('photos.camera'),
  },
  {
    name: 'no-camera',
    path: reportPath,
    states: filled,
    reach: inTurn(denyCamera, tap('photos.camera')),
    leavesTraces: true,
  },
  {
    name: 'not-marked-down',
    path: reportPath,
    states: ['offline'],
    act: inTurn(
      choose('symptoms.burst.label'),
      (phone, { t }) =>
        phone.tap(t('report.markDown', { code: 'P-12' }), 'switch'),
      tap('report.sendLater'),
      (phone, { t }) => phone.find('button', t('common.ok')).waitFor()
    ),
    leavesTraces: true,
  },
  {
    name: 'choose-press',
    path: '/report-issue',
    reach: (phone, { t }) => phone.text(t('report.whichPress')).click(),
  },
]

const leave = [
  { name: 'leave', path: '/?pane=leave' },
  {
    name: 'leave-message',
    path: firstOf('/leave-messages', 'box=received'),
    states: ofARecord,
  },
  {
    name: 'new-leave-message',
    path: '/new-leave-message',
    states: ['filled', 'offline'],
  },
]

export default [...presses, ...issues, ...leave]
