import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import {
  act,
  cleanupAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native'
import axios from 'axios'
import { registerTaskAsync } from 'expo-background-task'
import { randomUUID } from 'expo-crypto'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'
import { tray } from '#jest/notificationTray'
import { tap, type, withDemoPlant } from '#jest/phone'
import '../..'
import pollingChannel, {
  injectMessage,
  pollNow,
} from '../../../dev/pollingChannel'
import App from '../../App'
import { useConnection } from '../../contexts/connection'
import { useSession } from '../../contexts/session'
import { api } from '../../services/api'

const plant = withDemoPlant()
const credentialsOf = (login) => ({
  email: `${login}@plant.example`,
  password: 'treadshift-demo',
})

async function postAsEmployee(path, fields) {
  const server = axios.create({
    baseURL: `${useSession.getState().serverUrl}/api`,
  })
  const { data } = await server.post('/auth/login', credentialsOf('employee'))
  const headers = { Authorization: `Bearer ${data.token}` }
  await server.post(path, { clientId: randomUUID(), ...fields }, { headers })
}

const sendLeave = (text) =>
  postAsEmployee('/leave-messages', {
    fromDate: '2031-02-01',
    toDate: '2031-02-03',
    text,
  })
const reportFault = (severity) =>
  postAsEmployee('/issues', {
    category: 'safety',
    severity,
    description: 'Steam on the walkway.',
  })

const shown = () => [...tray.shown.values()]

async function listenAsSupervisor() {
  await plant.openAppAs('supervisor')
  await waitFor(() => expect(useConnection.getState().isLive).toBe(true))
}

test('a leave message raises a notification, whose tap opens the message', async () => {
  await listenAsSupervisor()
  await waitFor(async () =>
    expect((await api.get('/me')).pushEndpoint).toBe(`events:${Platform.OS}`)
  )
  await sendLeave('Moving house.')
  await waitFor(() =>
    expect(shown()).toMatchObject([
      {
        content: {
          title: 'Leave message from Linh Tran',
          body: '1 to 3 February 2031',
          sound: true,
        },
        trigger: { channelId: 'normal' },
      },
    ])
  )
  expect(
    await tray.handler.handleNotification({ request: shown()[0] })
  ).toMatchObject({ shouldShowBanner: true })

  await act(async () => tray.tap(shown()[0]))
  expect(await screen.findByText('Moving house.')).toBeOnTheScreen()
})

test('a closed app catches up once in the background, and a tap is followed after a cold start and a new sign-in', async () => {
  await listenAsSupervisor()
  const [[taskName, runTask]] = defineTask.mock.calls
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
    minimumInterval: 15,
  })

  async function tapWhileClosed(text) {
    await cleanupAsync()
    await sendLeave(text)
    await runTask()
    expect(shown()).toHaveLength(1)
    tray.tap(shown()[0])
    tray.shown.clear()
    await runTask()
    expect(shown()).toEqual([])
  }

  await tapWhileClosed('At a wedding.')
  render(<App />)
  await screen.findByText('At a wedding.')

  await tapWhileClosed('On a course.')
  await api.post('/auth/logout')
  render(<App />)
  const { email, password } = credentialsOf('supervisor')
  await type('Work e-mail', email)
  await type('Password', password)
  await tap('Sign in')
  expect(await screen.findByText('On a course.')).toBeOnTheScreen()
})

test('a burst is one summary, as loud as its most urgent alert, which opens the list', async () => {
  await listenAsSupervisor()
  await cleanupAsync()
  for (const severity of ['critical', 'low', 'low', 'low', 'low'])
    await reportFault(severity)
  await defineTask.mock.calls[0][1]()
  await waitFor(() =>
    expect(shown()).toMatchObject([
      {
        content: {
          title: '5 new alerts',
          body: expect.stringMatching(/^Critical issue/),
        },
        trigger: { channelId: 'urgent' },
      },
    ])
  )
  expect([...tray.channels.keys()]).toEqual(
    Platform.OS === 'android' ? ['urgent', 'normal', 'quiet'] : []
  )

  tray.tap(shown()[0])
  render(<App />)
  await waitFor(() =>
    expect(screen.getAllByText('Steam on the walkway.')).toHaveLength(5)
  )
})

test('a tapped notification never takes a half-typed note to another issue', async () => {
  await listenAsSupervisor()
  await reportFault('low')
  await reportFault('medium')
  await waitFor(() => expect(shown()).toHaveLength(2))
  const [first, second] = shown()
  await act(async () => tray.tap(first))
  await tap('Reject')
  await type('Note', 'Only condensation.')

  await act(async () => tray.tap(second))
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull())
  await tap('Back')
  await tap('Reject issue')
  await waitFor(async () =>
    expect(await api.get(`/issues/${first.content.data.refId}`)).toMatchObject({
      resolutionNote: 'Only condensation.',
    })
  )
})

test('the polling channel hands over each new alert once, and any that is injected', async () => {
  await listenAsSupervisor()
  await cleanupAsync()
  const handler = jest.fn()
  const stop = pollingChannel.onMessage(handler)
  await sendLeave('At the dentist.')
  await pollNow()
  await pollNow()
  injectMessage({ type: 'press_down' })
  stop()
  expect(handler.mock.calls).toMatchObject([
    [{ type: 'leave_message' }],
    [{ type: 'press_down' }],
  ])
})

test('a leave message is written with the system’s date picker', async () => {
  await plant.openAppAs('employee')
  await tap('Leave', 'tab')
  await tap('New message')
  await tap(/^First day/)
  const picker =
    Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open
  await act(async () =>
    picker.mock.lastCall[0].onValueChange({}, new Date(2031, 4, 20, 23, 59))
  )
  if (Platform.OS === 'ios') await tap('OK')
  await type('Message', 'Driving test.')
  await tap('Send message')

  await screen.findByText('20 May 2031')
  await waitFor(async () =>
    expect((await api.get('/leave-messages')).items[0]).toMatchObject({
      fromDate: '2031-05-20',
      toDate: '2031-05-20',
    })
  )
})
