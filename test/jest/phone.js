import { fork } from 'child_process'
import { once } from 'events'
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native'
import App from '../../app/App'
import { endSession, useSession } from '../../app/contexts/session'
import { signIn } from '../../app/services/session'

// Gives a test file a demo plant of its own, and the whole app to run against it.
export function withDemoPlant() {
  let server

  beforeAll(async () => {
    server = fork(require.resolve('./standInProcess.js'))
    const [serverUrl] = await Promise.race([
      once(server, 'message'),
      once(server, 'exit').then(() => Promise.reject(new Error('No server'))),
    ])
    useSession.setState({ serverUrl })
  })
  afterEach(async () => {
    await cleanupAsync()
    endSession()
  })
  afterAll(() => server.kill())

  return {
    async openAppAs(login) {
      if (login)
        await signIn({
          email: `${login}@plant.example`,
          password: 'treadshift-demo',
        })
      render(<App />)
      await screen.findByText(login ? 'Me' : 'Sign in')
    },
    async setFaults(switches) {
      server.send(switches)
      await act(() => once(server, 'message'))
    },
  }
}

export async function tap(name, role = 'button') {
  const control = (await screen.findAllByRole(role, { name })).at(-1)
  await act(async () => void fireEvent.press(control))
}

export async function type(label, text) {
  const input = (await screen.findAllByLabelText(label)).at(-1)
  await act(async () => void fireEvent.changeText(input, text))
}
