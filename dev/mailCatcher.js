import { once } from 'node:events'
import { simpleParser } from 'mailparser'
import { SMTPServer } from 'smtp-server'

// A real SMTP server on loopback that keeps what it receives in `inbox`.
export async function startMailCatcher(port = 0) {
  const inbox = []
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject, text, date }) => {
        inbox.push({ to: envelope.rcptTo[0].address, subject, text, date })
        done()
      }, done)
    },
  })
  // A sender that dies in mid-message is no fault of the catcher.
  smtp.on('error', () => {})
  const listener = smtp.listen(port, '127.0.0.1')
  await once(listener, 'listening')
  return {
    inbox,
    settings: {
      smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
      mailFrom: 'Treadshift <treadshift@plant.example>',
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  }
}
