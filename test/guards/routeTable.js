import { buildApp } from '#server/app.js'

// Every route of the API, as "METHOD /path", taken from the router itself.
export async function routeTableOf({ db, settings }) {
  const routes = []
  function note({ method, url }) {
    if (!url.startsWith('/api/')) return
    for (const verb of [method].flat())
      routes.push(`${verb} ${url.slice('/api'.length)}`)
  }
  const app = buildApp(
    { db, settings },
    { beforeRoutes: (root) => root.addHook('onRoute', note) }
  )
  await app.ready()
  await app.close()
  return routes
}

// The route's entry among the `paths` of the OpenAPI document.
export function operationIn(paths, route) {
  const [method, path] = route.split(' ')
  return paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`]?.[method.toLowerCase()]
}
