// Part of the service worker. A call to the API need not wait for it to wake,
// nor keep it so busy that a new release cannot take over.
self.addEventListener('install', (event) =>
  event.addRoutes?.({ condition: { urlPattern: '/api/*' }, source: 'network' })
)
