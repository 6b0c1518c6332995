import { drawnPhoto, photoForm } from '#test/photos.js'

const filled = ['filled']
const ofARecord = ['filled', 'failing', 'offline']

const tap =
  (word) =>
  (phone, { t }) =>
    phone.tap(t(word))
const pressPath = ({ presses }) => `/presses/${presses['P-12'].id}`
const editPath = (plant) => `${pressPath(plant)}/edit`

// The address of the first record that the server lists.
const firstOf = (path, query) => async (plant) => {
  const client = await plant.clientOf('supervisor')
  return `${path}/${(await client.ok.get(`${path}?${query}`)).items[0].id}`
}

// The demo's issues have no photos, so this one is given two.
async function issueWithPhotos(plant) {
  const path = await firstOf('/issues', 'status=open&severity=high')(plant)
  const { ok: reporter } = await plant.clientOf('technician')
  while ((await reporter.get(path)).photoUrls.length < 2) {
    const form = photoForm(await drawnPhoto(800, 600).toBuffer())
    await reporter.post(`${path}/photos`, await reporter.post('/photos', form))
  }
  return path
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
    async reach(phone, { t }) {
      await phone.tap(t('tags.scan'))
      await phone.type(t('scanner.code'), 'X-404')
      await phone.tap(t('scanner.lookUp'))
    },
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
  { name: 'bladder', path: firstOf('/bladders', 'q=B-204'), states: ofARecord },
  { name: 'bladders-due', path: '/bladders-due' },
  { name: 'cure-sheet', path: '/cure-sheet' },
  {
    name: 'cure-totals',
    path: '/cure-sheet',
    states: filled,
    reach: tap('cureSheet.start'),
  },
]

const issues = [
  { name: 'issues', path: '/?pane=issues' },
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
  { name: 'report-issue', path: '/report-issue', states: ['empty', 'failing'] },
  {
    name: 'report-issue',
    path: ({ presses }) => `/report-issue?pressId=${presses['P-12'].id}`,
    states: ['filled', 'offline'],
    reach: fillInReport,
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
