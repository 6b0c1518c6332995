// Passes the tap on a notification to the app, which it opens if need be.
async function passOn(tapped) {
  const pages = await self.clients.matchAll({
    type: 'window',
    includeUncontrolled: true,
  })
  const open = pages.find(
    ({ url }) => !new URL(url).pathname.startsWith('/office')
  )
  const page = open ?? (await self.clients.openWindow('/'))
  page?.postMessage({ tapped })
  await open?.focus()
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(passOn(event.notification.data))
})
