import { HOUR } from '#rules/time.js'
import { openSetup } from './accounts/firstAdmin.js'
import { buildApp } from './app.js'
import { backUpDaily } from './backup/dailyBackup.js'
import { migrate } from './db/migrate.js'
import { RequestLog, loggerOptions } from './operations/logging.js'
import { openStorage } from './operations/openStorage.js'
import { StartError } from './settings.js'
import { runRecurring } from './tasks/recurring.js'
import { loadCredentials } from './tls/loadCredentials.js'

const IDLE_SWEEP_MS = 50

async function listen(app, { host, port }) {
  const problems = {
    EADDRINUSE: `Port ${port} is in use. Stop the program that has it, or set TREADSHIFT_PORT.`,
    EACCES: `This user may not listen on port ${port}. Set TREADSHIFT_PORT to 1024 or more.`,
  }
  await app.ready()
  await app.listen({ host, port }).catch(({ code }) => {
    throw new StartError(
      problems[code] ??
        `TREADSHIFT_HOST must be an address of this machine, which ${host} is not (${code})`
    )
  })
}

// A connection that is kept alive after its last answer would hold up the stop.
function dropIdleConnectionsOnClose(app) {
  app.addHook('preClose', async () => {
    const sweep = setInterval(
      () => app.server.closeIdleConnections(),
      IDLE_SWEEP_MS
    ).unref()
    app.server.once('close', () => clearInterval(sweep))
  })
}

export async function serve(settings) {
  const db = await openStorage(settings, migrate)
  await db.listen()
  // As a write, so that servers which share a data folder take turns.
  const loadTls = () => db.write(() => loadCredentials(settings))
  const tls = settings.behindProxy ? null : await loadTls()

  const app = buildApp(
    { db, settings },
    {
      logger: loggerOptions(settings),
      logController: new RequestLog(),
      https: tls?.credentials,
      return503OnClosing: false,
    }
  )
  dropIdleConnectionsOnClose(app)
  app.addHook('onClose', () => db.close())
  if (tls) {
    runRecurring(app, HOUR, async () =>
      app.server.setSecureContext((await loadTls()).credentials)
    )
  }

  backUpDaily(app, { db, settings })

  await listen(app, settings)
  return {
    app,
    setupPath: await openSetup(db),
    isNewAuthority: tls?.isNewAuthority,
  }
}
