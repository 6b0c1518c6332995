const ofARecord = ['filled', 'failing', 'offline']
const productPath = ({ products }) => `/products/${products['CH-1043'].id}`

const countIn = (code) => async (plant) => {
  const { ok } = await plant.clientOf('supervisor')
  const { items } = await ok.get(
    `/count-sessions?locationId=${plant.locations[code].id}`
  )
  return `/counts/${items[0].id}`
}

const tap =
  (words) =>
  (phone, { t }) =>
    phone.tap(t(words))

const scan =
  (code) =>
  async (phone, { t }) => {
    await phone.type(t('scanner.code'), code)
    await phone.tap(t('scanner.lookUp'))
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
    name: 'start-count',
    path: '/?pane=counts',
    reach: tap('counts.start.action'),
  },
  {
    name: 'count',
    path: countIn('MAIN'),
    states: ofARecord,
    reach: storeDecoder,
  },
  {
    name: 'submitted-count',
    path: countIn('FG'),
    states: ['filled', 'offline'],
  },
  { name: 'closed-count', path: countIn('MIX'), states: ['filled'] },
  {
    name: 'close-count',
    path: countIn('FG'),
    states: ['filled', 'offline'],
    act: tap('counts.close.action'),
  },
  {
    name: 'keypad',
    path: countIn('MAIN'),
    states: ['filled'],
    act: scan('CH-1042'),
    leavesTraces: true,
  },
]
