import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import { pipeline } from 'node:stream'
import { startMailCatcher } from '../../dev/mailCatcher.js'

// The mail catcher behind a door that turns every sender away until `isUp` is set.
export async function startFlakyMailServer(t) {
  const { inbox, settings, close } = await startMailCatcher()
  const server = { inbox, isUp: false }
  const door = createServer((socket) => {
    socket.on('error', () => {})
    if (!server.isUp) return socket.end('421 Closed for maintenance\r\n')
    pipeline(
      socket,
      connect(new URL(settings.smtpUrl).port, '127.0.0.1'),
      socket,
      () => {}
    )
  })
  await once(door.listen(0, '127.0.0.1'), 'listening')
  t.after(() => door.close())
  t.after(close)
  server.settings = {
    ...settings,
    smtpUrl: `smtp://relay:hunter2@127.0.0.1:${door.address().port}`,
  }
  return server
}
