import assert from 'node:assert/strict'
import { text } from 'node:stream/consumers'
import { test } from 'node:test'
import { launchBrowser } from '#test/browser.js'
import { firstAdmin, startCommand } from '#test/command.js'
import { eventually } from '#test/eventually.js'
import { lines, workbookOf } from '#test/imports.js'
import { asOffice, deskSize } from '#test/office.js'
import { asPhone } from '#test/phone.js'
import { startMailCatcher } from '../../dev/mailCatcher.js'

// `settle` is what the admin does between choosing the file and importing it.
async function importThrough(office, kind, content, settle) {
  await office.click(kind, 'radio')
  await office.page.getByRole('radio', { name: kind, checked: true }).waitFor()
  const chooser = office.page.waitForEvent('filechooser')
  await office.click(/^Drop the file here/)
  const file = {
    name: 'from the ERP',
    mimeType: '',
    buffer: Buffer.from(content),
  }
  await (await chooser).setFiles(file)
  await settle?.()
  await office.click(/^Import \d+ rows?$/)
  await office.see('from the ERP is imported')
  await office.click('Import another file')
}

test('a plant goes from an empty data folder to its first shift by imports alone', async (t) => {
  const mail = await startMailCatcher()
  t.after(mail.close)
  const env = {
    TREADSHIFT_SMTP_URL: mail.settings.smtpUrl,
    TREADSHIFT_MAIL_FROM: mail.settings.mailFrom,
  }
  const { origin, setupCode } = await startCommand(t, { env })
  const openPage = await launchBrowser(t)
  const office = asOffice(
    await openPage(`${origin}/office/setup#${setupCode}`, deskSize)
  )
  await office.createPlant(firstAdmin)
  await office.open('Import and export')

  const staff = lines(
    'E-mail,Employee no.,Name,Role',
    'tia@works.example,0042,Tia Holm,Technician'
  )
  await importThrough(office, 'Users', staff, () =>
    office.click(/^Mail an invitation/, 'checkbox')
  )
  await importThrough(
    office,
    'Presses',
    await workbookOf([
      ['Curing hall'],
      ['Line', 'Code'],
      ['A', 'P-11'],
      ['A', 'P-12'],
    ])
  )
  await importThrough(
    office,
    'Bladders',
    lines(
      'code\tsize\tcureLimit\tcureCount\tpressCode',
      'B-204\tPCR-15\t450\t300\tP-12'
    )
  )

  const items = lines(
    'Ref.;Name;Unit;Min level',
    '0077;Cojín de prensa;pc;1.500'
  )
  await importThrough(
    office,
    'Products',
    Buffer.from(items, 'latin1'),
    async () => {
      await office.select('Code', 'A · Ref.')
      await office.click('Show the preview')
      await office.see('This text is not UTF-8')
      assert.ok(await office.find('button', 'Import 1 row').isDisabled())
      await office.select('Encoding', 'Windows-1252 (Western)')
      await office.see('1 problem.')
      await office.select('Number style', '1.234,5 (decimal comma)')
      await office.find('cell', '1,500').waitFor()
    }
  )
  await importThrough(
    office,
    'Stock levels',
    lines('SKU,Location,Qty', '0077,RACK-1,1620'),
    () => office.click(/^Add locations/, 'checkbox')
  )

  await office.click('Export', 'tab')
  const download = office.page.waitForEvent('download')
  await office.click('Export Stock levels as CSV')
  assert.match(
    await text(await (await download).createReadStream()),
    /0077,RACK-1,1620/
  )

  await eventually(() => mail.inbox.length > 0)
  const [link] = mail.inbox[0].text.match(/\/office\/welcome#\S+/)
  const welcome = asOffice(await openPage(origin + link))
  await welcome.fill({ 'New password': 'first shift today' })
  await welcome.click('Save password')
  await welcome.see('Password saved')

  const phone = asPhone(await openPage(origin))
  await phone.signIn('tia@works.example', 'first shift today')
  await phone.find('button', /^P-12.*B-204/).waitFor()
  await phone.openTab('Inventory')
  await phone.type('Code or name', 'cojin')
  await phone.tap(/Cojín de prensa/)
  await phone.see('RACK-1')
  await phone.see('1,620')
})
