import escapeHtml from 'escape-html'
import ipaddr from 'ipaddr.js'
import { refusal } from '#rules/errors.js'
import { colors, radii } from '#rules/theme.js'

const switches = {
  offline: ['Offline', 'Every request is dropped.'],
  slow: ['Slow', 'Every answer takes 5 seconds.'],
  forbidden: ['403', 'Every user counts as not registered, and is signed out.'],
  conflict: ['409', 'Every press edit meets a change by another user.'],
}

const style = `
  body { margin: 0 auto; max-width: 44rem; padding: 16px; font: 16px/1.5 system-ui, sans-serif;
    background: ${colors.canvas}; color: ${colors.text} }
  h2 { margin: 32px 0 8px; font-size: 1.1rem; color: ${colors.heading} }
  a { color: ${colors.actionText} }
  p { margin: 0; color: ${colors.muted} }
  pre { margin: 12px 0 0; font: inherit; white-space: pre-wrap; overflow-wrap: anywhere }
  form, article { margin: 8px 0; padding: 12px 16px; border-radius: ${radii.card}px; background: ${colors.card} }
  form { display: flex; gap: 16px; align-items: center; justify-content: space-between }
  button { flex: 0 0 72px; height: 44px; font: inherit; font-weight: 600; cursor: pointer; color: inherit;
    background: none; border: 1px solid ${colors.outline}; border-radius: ${radii.control}px }
  [aria-checked=true] { color: ${colors.ink}; background: ${colors.amber}; border-color: ${colors.amber} }`

const switchForm = (name, isOn) => `
  <form method="post" action="/dev/${name}/${isOn ? 'off' : 'on'}">
    <div><b>${switches[name][0]}</b><p>${switches[name][1]}</p></div>
    <button role="switch" aria-label="${switches[name][0]}" aria-checked="${isOn}">${isOn ? 'On' : 'Off'}</button>
  </form>`

const withLinks = (text = '') =>
  escapeHtml(text).replace(/https?:\/\/\S+/g, '<a href="$&">$&</a>')

const mailCard = ({ to, subject, text, date }) => `
  <article>
    <b>${escapeHtml(subject)}</b>
    <p>To ${escapeHtml(to)} at ${date.toLocaleTimeString()}</p>
    <pre>${withLinks(text)}</pre>
  </article>`

const page = ({ faults, inbox }) => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <title>Treadshift demo</title>
  <style>${style}</style>
  <h1>Treadshift demo</h1>
  <p><a href="/">Phone app</a> · <a href="/office/">Back office</a> · <a href="/dev">Reload</a></p>
  <h2>Faults</h2>
  ${Object.keys(switches)
    .map((name) => switchForm(name, faults[name]))
    .join('')}
  <h2>Caught mail</h2>
  ${inbox.map(mailCard).reverse().join('') || '<p>None yet. Try “Forgot password” in the app.</p>'}`

// The page at /dev: the fault switches and the caught mail.
export async function controlPage(app, { faults, inbox }) {
  // That mail holds reset links, so only this machine may read it.
  app.addHook('onRequest', async ({ ip }) => {
    if (ipaddr.process(ip).range() !== 'loopback') throw refusal('not_found')
  })
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => {})

  app.get('/', (_request, reply) =>
    reply.type('text/html; charset=utf-8').send(page({ faults, inbox }))
  )
  for (const name of Object.keys(switches)) {
    app.post(`/${name}/:state`, ({ params }, reply) => {
      faults[name] = params.state === 'on'
      return reply.redirect('/dev', 303)
    })
  }
}
