import AsyncStorage from '@react-native-async-storage/async-storage'
import { queryClient, storeAnswer } from './queryClient'
import { MOST_CHARACTERS, pruneAnswers } from './storedAnswers'

async function store(path, data, updatedAt) {
  queryClient.setQueryData([path], data, { updatedAt })
  await storeAnswer([path])
}

async function storedData(path) {
  const key = (await AsyncStorage.getAllKeys()).find((name) =>
    name.includes(path)
  )
  return key && JSON.parse(await AsyncStorage.getItem(key)).state.data
}

afterEach(() => queryClient.clear())

test('drops the oldest answers until the rest fit, and nothing else', async () => {
  const large = 'x'.repeat(MOST_CHARACTERS * 0.4)
  await AsyncStorage.setItem('outbox.someone.report', large)
  await store('/newest', large, 3)
  await store('/oldest', large, 1)
  await store('/middle', large, 2)
  expect(await storedData('/oldest')).toBeDefined()

  await pruneAnswers()
  expect(await storedData('/oldest')).toBeUndefined()
  expect(await AsyncStorage.getAllKeys()).toHaveLength(3)
})

test('stores only the start of a long list', async () => {
  await store('/long', { pages: [1, 2, 3], pageParams: [null, 'a', 'b'] })
  expect(await storedData('/long')).toEqual({
    pages: [1, 2],
    pageParams: [null, 'a'],
  })
})

test('leaves out an answer with more bytes than Android can read back', async () => {
  await store('/plain', 'e'.repeat(800_000))
  await store('/accented', 'ệ'.repeat(800_000))
  expect(await storedData('/plain')).toHaveLength(800_000)
  expect(await storedData('/accented')).toBeUndefined()
})
