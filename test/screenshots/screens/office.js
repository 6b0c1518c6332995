import { HOUR, isoTime } from '#rules/time.js'
import { lines } from '#test/imports.js'
import { filled } from './steps.js'

const signedOut = (name, path) => ({
  name,
  path: `/office/${path}`,
  login: null,
  states: filled,
})

const at = (name, path, more) => ({
  name,
  path: `/office/${path}`,
  // The frame's code and the page's are fetched one after the other.
  async reach(office) {
    await office.find('button', 'Sign out').waitFor()
    await office.page.getByRole('heading', { level: 1 }).waitFor()
  },
  ...more,
})

// With no connection, a table shows it at the next search.
const table = (name) =>
  at(name, name, {
    async act(office, { state }) {
      if (state !== 'offline') return
      await office.page.getByRole('searchbox').fill('12')
      await office.see('The server does not answer.')
    },
  })

const drawer = (name, path, buttons, more) =>
  at(name, path, {
    states: filled,
    async reach(office) {
      for (const button of buttons) await office.click(button)
    },
    ...more,
  })

const importing = (name, kind, rows, more) =>
  at(name, `imports?kind=${kind}`, {
    states: filled,
    async reach(office) {
      await office.page.locator('input[type=file]').setInputFiles({
        name: 'items.csv',
        mimeType: 'text/csv',
        buffer: Buffer.from(lines(...rows)),
      })
      await office.see('Choose another file')
    },
    ...more,
  })

const lately = isoTime(Date.now() - 9 * HOUR)
const totals = ['pressCode,at,count', `P-01,${lately},41`, `P-02,${lately},39`]

export default [
  signedOut('sign-in', ''),
  signedOut('setup', 'setup#code'),
  signedOut('invitation', 'welcome#code'),
  signedOut('reset', 'reset#code'),
  signedOut('forgot', 'forgot'),
  at('home', ''),
  table('users'),
  drawer('user', 'users', ['Sofia Reyes']),
  drawer('user-new', 'users', ['Register user', 'Save']),
  table('presses'),
  drawer('press', 'presses', ['P-12'], {
    states: ['filled', 'offline'],
    act: (office, { state }) => state === 'offline' && office.click('Save'),
  }),
  table('bladders'),
  drawer('bladder', 'bladders', ['B-204']),
  drawer('bladder-count', 'bladders', ['B-204', 'Correct the count']),
  drawer('bladder-batch', 'bladders', ['Register a batch', 'Register']),
  table('products'),
  drawer('product', 'products', ['CH-1042']),
  drawer('product-adjust', 'products', ['CH-1042', 'Adjust Curing store']),
  table('locations'),
  drawer('location', 'locations', ['CUR']),
  at('import', 'imports', { states: filled }),
  importing('import-columns', 'products', ['Ref.;Name;Unit', 'CH-9;Talc;kg']),
  importing('import-preview', 'products', [
    'code;name;unit;minLevel',
    'CH-9;Talc;kg;2,5',
    'CH-1042;Release agent;L;60',
  ]),
  importing('import-problems', 'products', [
    'code;name;unit;barcode',
    'CH-9;Talc;kg;4.01E+12',
    'CH-10;;kg;',
  ]),
  importing('import-overlap', 'cures', totals),
  importing('import-done', 'cures', totals, {
    async act(office) {
      await office.click('Yes, leave those rows out', 'radio')
      await office.click(/^Import /)
      await office.see('2 rows were left out')
    },
  }),
  at('export', 'imports', {
    states: filled,
    reach: (office) => office.click('Export', 'tab'),
  }),
  table('labels'),
  at(
    'labels-of-a-batch',
    'labels?kind=bladders&firstCode=B-231&lastCode=B-238',
    { states: filled }
  ),
  at('phones', 'phones', { states: ['filled', 'failing'] }),
  at('plant', 'plant', { states: ['filled', 'failing'] }),
  table('keys'),
  drawer('key', 'keys', ['New key']),
  drawer('key-revoke', 'keys', ['Revoke ERP']),
  table('mail'),
  table('audit'),
]
