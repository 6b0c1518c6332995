// What the app's lists of screens share. Steps name controls by their locale keys.
export const filled = ['filled']
export const ofARecord = ['filled', 'failing', 'offline']

export const tap =
  (key, params) =>
  (phone, { t }) =>
    phone.tap(t(key, params))

export const choose =
  (key) =>
  (phone, { t }) =>
    phone.choose(t(key))

export const inTurn =
  (...steps) =>
  async (phone, context) => {
    for (const step of steps) await step(phone, context)
  }

export const pressKeys = (digits) =>
  inTurn(...[...digits].map((digit) => (phone) => phone.tap(digit)))

export const scan = (code) =>
  inTurn(
    (phone, { t }) => phone.type(t('scanner.code'), code),
    tap('scanner.lookUp')
  )

export const answerWith =
  (address, answer) =>
  ({ page }) =>
    page.route(address, (route) => route.fulfill(answer))

// This browser grants its stand-in camera to every page.
export const denyCamera = ({ page }) =>
  page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'))
  })
