import sharedLocales from '#rules/locales/index.js'
import { createTranslator, languages } from '#rules/translator.js'
import { moveTo } from '#test/browser.js'
import { asOffice } from '#test/office.js'
import { asPhone } from '#test/phone.js'
import appLocales from '../../app/locales/index.js'

const i18n = createTranslator(sharedLocales, appLocales)

export const wordsIn = (locale) => (key, params) =>
  i18n.t(key, { ...params, locale })

// By way of another screen, so that this one starts afresh.
async function movePhoneOn(phone, path, { t, settle }) {
  async function answer(word) {
    const button = phone.page.getByLabel(t(word), { exact: true }).last()
    if (await button.isVisible()) await button.dispatchEvent('click')
  }
  await answer('common.close')
  await moveTo(phone.page, '/outbox')
  await settle()
  if (await phone.text(t('common.leaveTitle')).isVisible())
    await answer('common.discard')
  await phone.find('heading', t('outbox.title')).waitFor()
  await settle()
  await moveTo(phone.page, path)
}

// By way of a page outside the menu, which closes any drawer.
async function moveDeskOn({ page }, path, { settle }) {
  await moveTo(page, '/office/forgot')
  await settle()
  await moveTo(page, path)
}

// The first size is the one at which a screen is opened and checked.
export const devices = {
  phone: {
    languages,
    sizes: [
      { width: 390, height: 844 },
      { width: 320, height: 640 },
      { width: 820, height: 1180 },
    ],
    drive: asPhone,
    moveOn: movePhoneOn,
    signIn: (plant, login) => plant.phoneOf(login),
  },
  desk: {
    languages: ['en'],
    sizes: [
      { width: 1440, height: 900 },
      { width: 1024, height: 768 },
    ],
    drive: asOffice,
    moveOn: moveDeskOn,
    signIn: (plant) => plant.office(),
  },
}
