import { act, render, screen } from '@testing-library/react-native'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import ToastHost from '../components/ToastHost'
import { toast } from './toast'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('a toast that comes just as the last one ends has its whole time', async () => {
  render(<ToastHost />, { wrapper: SafeAreaProvider })
  await act(async () => toast('Report saved'))
  await act(async () => {
    jest.advanceTimersByTime(2499)
    toast('Issue rejected')
    jest.advanceTimersByTime(2)
  })
  expect(screen.queryAllByText('Issue rejected')).toHaveLength(1)
  await act(async () => jest.advanceTimersByTime(2500))
  expect(screen.queryAllByText('Issue rejected')).toHaveLength(0)
})
