// Runs `work` at start and then every `everyMs`, never twice at once, until the
// server closes. Gives a function that runs it now.
export function runRecurring(app, everyMs, work) {
  let timer
  let queued = false
  let closed = false
  let latest = Promise.resolve()

  function wake() {
    if (queued || closed) return latest
    queued = true
    latest = latest
      .then(() => {
        queued = false
        return work()
      })
      .catch((error) => app.log.error(error))
    return latest
  }

  app.addHook('onReady', async () => {
    timer = setInterval(wake, everyMs).unref()
    wake()
  })
  app.addHook('preClose', async () => {
    closed = true
    clearInterval(timer)
    await latest
  })
  return wake
}
