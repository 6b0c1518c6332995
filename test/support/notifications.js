import { eventually } from './eventually.js'

export const withNotifications = { permissions: ['notifications'] }

// Keeps hold of the browser's real notifications from now on, as no test can reach the system's tray.
export async function watchNotifications(page) {
  await page.evaluate(() => {
    window.tray = new Map()
    window.Notification = class extends Notification {
      constructor(title, options) {
        super(title, options)
        window.tray.set(this.tag, this)
      }
      close() {
        super.close()
        window.tray.delete(this.tag)
      }
    }
  })
  const shown = () =>
    page.evaluate(() =>
      [...window.tray.values()].map(({ tag, title, body }) => ({
        tag,
        title,
        body,
      }))
    )
  return {
    shown,
    waitFor: (title) =>
      eventually(async () =>
        (await shown()).find((one) => one.title === title)
      ),
    tap: ({ tag }) =>
      page.evaluate(
        (id) => window.tray.get(id).dispatchEvent(new Event('click')),
        tag
      ),
  }
}
