import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { describe, it } from 'node:test'
import { fileURLToPath } from 'node:url'
import { promisify } from 'node:util'
import { omitBy } from 'es-toolkit'
import { launchBrowser } from '#test/browser.js'
import { firstAdmin, startCommand } from '#test/command.js'
import { asOffice, deskSize } from '#test/office.js'
import { asPhone } from '#test/phone.js'
import { drawnPhoto, photoForm } from '#test/photos.js'
import { anIssue, savePressEdit } from '#test/plant.js'

const checkout = new URL('../..', import.meta.url)

// As typed in a shell: without the options that `npm test` hands down.
const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, {
    cwd,
    env: omitBy({ ...process.env }, (_value, name) => name.startsWith('npm_')),
  })

async function emptyFolder(t) {
  const folder = await mkdtemp(join(tmpdir(), 'treadshift-install-'))
  t.after(() => rm(folder, { recursive: true }))
  return folder
}

async function runCoreJob(server) {
  const admin = await server.setUp()
  const technician = await server.addUser(admin, 'technician')
  const supervisor = await server.addUser(admin, 'supervisor')
  const press = await admin.ok.post('/presses', { code: 'P-12', line: 'A' })
  const bladder = await admin.ok.post('/bladders', {
    code: 'B-204',
    size: 'PCR-15',
    cureLimit: 450,
  })
  const edit = { status: 'running', bladderInId: bladder.id }
  await savePressEdit(technician, press, edit)

  const photo = photoForm(await drawnPhoto().toBuffer())
  const { url } = await technician.ok.post('/photos', photo)
  const report = anIssue({ pressId: press.id, photoUrls: [url] })
  const { id } = await technician.ok.post('/issues', report)
  assert.equal((await supervisor.ok.get('/alerts')).items[0].refId, id)
  await supervisor.ok.get(url)
  await supervisor.ok.post(`/issues/${id}/acknowledge`)
  await supervisor.ok.post(`/issues/${id}/resolve`, { note: 'Clamp changed.' })
  await supervisor.ok.get('/dashboard')
  await admin.ok.get('/exports/presses?format=xlsx')
  return technician
}

async function installAndUse(t, source) {
  const prefix = await emptyFolder(t)
  await npm(prefix, 'pack', source)
  const [file] = await readdir(prefix)
  const options = [
    '--global',
    '--prefix',
    prefix,
    '--allow-scripts=better-sqlite3',
  ]
  await npm(prefix, 'install', ...options, join(prefix, file))
  const installed = join(prefix, 'lib/node_modules/treadshift')
  const strays = (await readdir(installed, { recursive: true })).filter(
    (name) => /^(dev|test|bench)\b|^(?!node_modules).*\.test\.js$/.test(name)
  )
  assert.deepEqual(strays, [])

  const command = [join(prefix, 'bin/treadshift')]
  const server = await startCommand(t, { command, tls: true })
  const technician = await runCoreJob(server)

  // This browser does not have the plant certificate.
  await server.stop()
  await server.start({ TREADSHIFT_BEHIND_PROXY: true })
  const origin = `http://127.0.0.1:${server.port}`
  const openPage = await launchBrowser(t)
  const phone = asPhone(await openPage(origin))
  await phone.signIn(technician.email, technician.password)
  await phone.see('B-204')
  const office = asOffice(await openPage(`${origin}/office/`, deskSize))
  await office.signIn(firstAdmin.email, firstAdmin.password)
  await office.open('Presses')
  await office.see('P-12')
}

describe('Installed outside the checkout, it runs the core job', () => {
  it('packed from a clone', (t) => installAndUse(t, fileURLToPath(checkout)))

  it('packed from a git URL of the last commit', (t) =>
    installAndUse(t, `git+${checkout}`))
})
