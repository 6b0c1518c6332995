// Requests that arrive together go through each stage together, which keeps that
// stage's code in the processor's cache. A lone request waits for no other.
export function handleInStep(app) {
  let arrived = []
  function startAll() {
    const starts = arrived
    arrived = []
    for (const start of starts) start()
  }
  app.addHook('onRequest', (_request, _reply, start) => {
    if (arrived.push(start) === 1) setImmediate(startAll)
  })
}
