import { waitFor } from '@testing-library/react-native'
import { fetch } from 'expo/fetch'
import { useConnection } from '../contexts/connection'
import { runEventStream } from './eventStream'

jest.mock('expo/fetch', () => ({ fetch: jest.fn() }))

test('connects again after a stream that neither ends nor heeds its abort', async () => {
  const read = jest.fn(() => new Promise(() => {}))
  fetch.mockResolvedValue({ ok: true, body: { getReader: () => ({ read }) } })
  const stop = runEventStream()
  await waitFor(() => expect(read).toHaveBeenCalled())

  useConnection.setState({ isOnline: false })
  await waitFor(() => expect(fetch).toHaveBeenCalledTimes(2))
  stop()
})
