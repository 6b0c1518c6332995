import { fileURLToPath } from 'node:url'
import staticFiles from '@fastify/static'
import { refusal } from '#rules/errors.js'

const FINGERPRINTED = /[\\/]dist[\\/](assets|_expo)[\\/]/

async function singlePageApp(app, { folder }) {
  await app.register(staticFiles, {
    root: fileURLToPath(new URL(`../../${folder}/dist`, import.meta.url)),
    preCompressed: true,
    suppressWarning: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        FINGERPRINTED.test(path) ? 'max-age=31536000, immutable' : 'no-cache'
      ),
  })
  app.setNotFoundHandler(({ url, headers }, reply) => {
    const wantsPage = headers.accept?.includes('text/html')
    if (!wantsPage || url.startsWith('/api/')) throw refusal('not_found')
    return reply.sendFile('index.html')
  })
}

export async function webApps(app) {
  app.register(singlePageApp, { prefix: '/office', folder: 'office' })
  app.register(singlePageApp, { folder: 'app' })
}
