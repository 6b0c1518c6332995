// Drives a page as a person would: by the names of the things that are in view.
export function asPhone(page) {
  const inView = (locator) => locator.filter({ visible: true })
  const find = (role, name) =>
    inView(page.getByRole(role, { name, exact: true }))
  const text = (words) => inView(page.getByText(words))

  const phone = {
    page,
    find,
    text,
    // The last match is the one on top: a dialog's or a sheet's.
    tap: (name, role = 'button') => find(role, name).last().click(),
    choose: (name) => phone.tap(name, 'radio'),
    openTab: (name) => phone.tap(new RegExp(name), 'tab'),
    type: (label, value) => find('textbox', label).last().fill(value),
    see: (words) => text(words).first().waitFor(),
    stopSeeing: (words) => text(words).first().waitFor({ state: 'detached' }),
    setOffline: (isOffline) => page.context().setOffline(isOffline),
    setHidden: (isHidden) =>
      page.evaluate((hidden) => {
        const visibilityState = hidden ? 'hidden' : 'visible'
        for (const [name, value] of Object.entries({ hidden, visibilityState }))
          Object.defineProperty(document, name, { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }, isHidden),

    async tapEach(...names) {
      for (const name of names) await phone.tap(name)
    },

    async signIn(email, password) {
      await phone.type('Work e-mail', email)
      await phone.type('Password', password)
      await phone.tap('Sign in')
    },

    async openPress(code) {
      await phone.openTab('Work')
      await phone.openTab('Curing presses')
      await phone.type('Press or bladder', code)
      await phone.tap(new RegExp(`^${code}`))
    },

    async editPress(code) {
      await phone.openPress(code)
      await phone.tap('Edit status')
    },

    async waitUntilLive() {
      await phone.openTab('Work')
      await phone.see(/^Live$/)
    },

    // Needs the page option `serviceWorkers: 'allow'`.
    waitUntilInstalled: () =>
      page.waitForFunction(() => navigator.serviceWorker.controller),

    async addLibraryPhoto(buffer) {
      const chooser = page.waitForEvent('filechooser')
      await phone.tap('Library')
      await (
        await chooser
      ).setFiles({ name: 'fault.jpg', mimeType: 'image/jpeg', buffer })
      await find('button', 'Remove photo 1').waitFor()
    },
  }
  return phone
}
