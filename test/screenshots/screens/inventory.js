import {
  choose,
  filled,
  inTurn,
  ofARecord,
  pressKeys,
  scan,
  tap,
} from './steps.js'

const productPath = ({ products }) => `/products/${products['CH-1043'].id}`

const countIn = (code) => async (plant) => {
  const { ok } = await plant.clientOf('supervisor')
  const { items } = await ok.get(
    `/count-sessions?locationId=${plant.locations[code].id}`
  )
  return `/counts/${items[0].id}`
}

// Offline, the service worker has the scanner's decoder. These pages have no worker.
const storeDecoder = ({ page }) =>
  page.route('**/*.wasm', (route) =>
    route.fulfill({ path: 'app/dist/zxing_reader.wasm' })
  )

export default [
  { name: 'products', path: '/?pane=search' },
  {
    name: 'search',
    path: '/?pane=search',
    act: (phone, { t }) => phone.type(t('products.search'), '205 55 16'),
  },
  {
    name: 'unknown-code',
    path: '/?pane=search',
    states: ['failing', 'offline'],
    async reach(phone, { t }) {
      await storeDecoder(phone)
      await phone.tap(t('products.scan'))
    },
    act: scan('4006381333931'),
  },
  { name: 'product', path: productPath, states: ofARecord },
  {
    name: 'movements',
    path: (plant) => `${productPath(plant)}/movements`,
    states: ofARecord,
  },
  { name: 'counts', path: '/?pane=counts' },
  {
    name: 'finished-counts',
    path: '/?pane=counts',
    states: ['filled', 'empty'],
    reach: choose('counts.filters.ended'),
  },
  {
    name: 'start-count',
    path: '/?pane=counts',
    reach: tap('counts.start.action'),
  },
  {
    name: 'scan-location',
    path: '/?pane=counts',
    states: filled,
    reach: inTurn(tap('counts.start.action'), tap('counts.start.scan')),
  },
  {
    name: 'count',
    path: countIn('MAIN'),
    states: ofARecord,
    reach: storeDecoder,
  },
  {
    name: 'choose-product',
    path: countIn('MAIN'),
    states: filled,
    reach: tap('counts.findByName'),
  },
  {
    name: 'review-count',
    path: countIn('MAIN'),
    states: filled,
    reach: tap('counts.review'),
    leavesTraces: true,
  },
  {
    name: 'submitted-count',
    path: countIn('FG'),
    states: ['filled', 'offline'],
  },
  { name: 'closed-count', path: countIn('MIX'), states: filled },
  {
    name: 'close-count',
    path: countIn('FG'),
    states: ['filled', 'offline'],
    act: tap('counts.close.action'),
  },
  {
    name: 'recount',
    path: countIn('FG'),
    states: filled,
    reach: tap('counts.recount.action'),
  },
  {
    name: 'discard-count',
    path: countIn('FG'),
    states: filled,
    reach: tap('counts.discard.action'),
  },
  {
    name: 'add-or-replace',
    path: countIn('MAIN'),
    states: filled,
    reach: inTurn(scan('CH-1042'), pressKeys('25'), tap('common.save')),
    leavesTraces: true,
  },
  {
    name: 'take-line-out',
    path: countIn('MAIN'),
    states: filled,
    reach: (phone) => phone.tap(/BL-1504/),
    act: tap('counts.takeOut.action'),
    leavesTraces: true,
  },
  {
    name: 'keypad',
    path: countIn('MAIN'),
    states: filled,
    act: scan('CH-1042'),
    leavesTraces: true,
  },
]
