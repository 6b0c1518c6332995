import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'
import * as Haptics from 'expo-haptics'
import { tap, type, withDemoPlant } from '#jest/phone'
import {
  awkwardProducts,
  rankingCases,
  scanCases,
  searchCases,
} from '../../../test/support/stockCases'
import { api } from '../../services/api'
import { signIn } from '../../services/session'
import createCatalogue from './catalogue/createCatalogue'
import { packProducts } from '#rules/catalogue.js'

jest.mock('expo-haptics')
jest.mock('expo-camera', () => {
  const { View } = require('react-native')
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
    CameraView: (props) => <View testID="camera" {...props} />,
  }
})

const plant = withDemoPlant()
afterEach(() => plant.setFaults({ offline: false }))

const codesOf = (products) => products.map(({ code }) => code)

function openCatalogue(entries, options) {
  const storage = {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: jest.fn(async (key, value) => void entries.set(key, value)),
  }
  return {
    storage,
    ...createCatalogue({ storage, get: api.get, onChange() {}, ...options }),
  }
}

describe('the offline catalogue', () => {
  beforeEach(() =>
    signIn({ email: 'admin@plant.example', password: 'treadshift-demo' })
  )

  test('searches and scans as the server does', async () => {
    const packed = packProducts(
      awkwardProducts.map((product) => ({
        ...product,
        id: product.code,
        stock: [],
      }))
    )
    const catalogue = openCatalogue(new Map(), {
      get: async () => ({ packed }),
    })
    await catalogue.sync()
    const search = (q) => codesOf(catalogue.search({ q }))
    expect(searchCases.map(([q]) => [q, search(q).sort()])).toEqual(searchCases)
    expect(rankingCases.map(([q]) => [q, search(q)])).toEqual(rankingCases)
    expect(
      scanCases.map(([scan]) => [scan, catalogue.byScan(scan)?.code])
    ).toEqual(scanCases)
  })

  test('rewrites only the chunk that changed, and fetches a lost one again', async () => {
    const entries = new Map()
    await openCatalogue(entries).sync()
    const restarted = openCatalogue(entries)
    await restarted.loaded
    const { id } = restarted.byScan('SP-3307')
    await api.patch(`/products/${id}`, { minLevel: 20 })
    await restarted.sync()
    expect(restarted.byId(id).low).toBe(true)
    expect(restarted.storage.setItem.mock.calls.map(([key]) => key)).toEqual([
      expect.stringMatching(/^catalogue\.\d$/),
      'catalogue.index',
    ])

    entries.delete('catalogue.1')
    const damaged = openCatalogue(entries)
    await damaged.loaded
    expect(damaged.status().isWhole).toBe(false)
    await damaged.sync()
    expect(damaged.status()).toMatchObject({
      isWhole: true,
      size: restarted.status().size,
    })
  })

  test('past its limit, keeps what was used last current, and knows that it is not whole', async () => {
    const catalogue = openCatalogue(new Map(), { room: 3 })
    const [used, ...others] = (
      await api.get('/products', { q: 'VA-', limit: 5 })
    ).items
    await catalogue.noteUse(await api.get(`/products/${used.id}`))
    await catalogue.sync()
    for (const { id } of [used, ...others])
      await api.patch(`/products/${id}`, { unit: 'box' })
    await catalogue.sync()
    expect(codesOf(catalogue.search({}))).toEqual(
      codesOf([used, ...others.slice(-2)])
    )
    expect(catalogue.byId(used.id).unit).toBe('box')
    expect(catalogue.status().isWhole).toBe(false)
  })
})

test('searches, and reads a label once however long it stays in sight', async () => {
  await plant.openAppAs('employee')
  await tap(/Inventory/, 'tab')
  await type('Code or name', 'thermocouple')
  await tap(/SP-4120/)
  await screen.findByText('5 pcs below minimum')

  await tap('Scan a product')
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props
  const show = (...frames) =>
    act(async () =>
      frames.forEach((data) => onBarcodeScanned({ data, type: 'ean13' }))
    )
  await show('4006381333931', '4006381333931')
  await screen.findByText('Product not found')
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1)
  await show('2001042000018')
  expect(await screen.findByText('48 L')).toBeOnTheScreen()
})

test('an offline report still saves when the catalogue has filled the storage', async () => {
  await plant.openAppAs('employee')
  await tap(/Inventory/, 'tab')
  await screen.findByText(/\d+ on this phone/)
  await plant.setFaults({ offline: true })
  await tap(/Work/, 'tab')
  await tap('Report issue')
  await tap('Burst', 'radio')

  const keysLike = async (pattern) =>
    (await AsyncStorage.getAllKeys()).filter((key) => pattern.test(key))
  const isFull = async () => (await keysLike(/catalogue/)).length > 0
  expect(await isFull()).toBe(true)
  const setItem = AsyncStorage.setItem.getMockImplementation()
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (await isFull()) throw new Error('database or disk is full')
    return setItem(key, value)
  })
  await tap(/Send report|Save and send/)
  await screen.findByText('pending')
  AsyncStorage.setItem.mockImplementation(setItem)
  expect(await keysLike(/^outbox/)).toHaveLength(1)
})
