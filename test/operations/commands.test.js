import assert from 'node:assert/strict'
import { stat } from 'node:fs/promises'
import { join } from 'node:path'
import { describe, it } from 'node:test'
import { readLastBackup } from '#server/backup/dailyBackup.js'
import { assertRefused } from '#test/client.js'
import { firstAdmin, runCommand, startCommand } from '#test/command.js'
import { emptyStorage, engines } from '#test/engines.js'
import { eventually } from '#test/eventually.js'

async function expectExit(expected, args, storage, message) {
  const { code, output } = await runCommand(args, { storage })
  assert.equal(code, expected, output)
  assert.match(output, message)
  return output
}

describe('beside a live server', () => {
  it('backup and restore move a plant, and phones still trust it and are signed in', async (t) => {
    const old = await startCommand(t, { tls: true })
    const admin = await old.setUp()
    const press = await admin.ok.post('/presses', { code: 'P-12', line: 'A' })
    const file = join(old.storage.dataDir, 'move.backup')
    const storage = await emptyStorage(engines.at(-1))

    await expectExit(1, ['backup', file], storage, /^No plant is stored here/)
    await expectExit(1, ['backup', 'treadshift.db'], old.storage, /no backup/)
    await expectExit(0, ['backup', file], old.storage, /^Wrote /)
    assert.equal((await stat(file)).mode & 0o777, 0o600)
    await expectExit(1, ['restore', file], old.storage, /already holds data/)
    await expectExit(0, ['restore', file], storage, /^Restored /)

    const moved = await startCommand(t, { storage, tls: true })
    t.after(storage.remove)
    for (const path of [`/presses/${press.id}`, '/plant-certificate']) {
      const answer = await moved.as(admin.token).ok.get(path)
      assert.deepEqual(answer, await admin.ok.get(path))
    }
    const backupDir = join(storage.dataDir, 'backups')
    await eventually(() => readLastBackup({ backupDir }))
  })

  it('reset-admin gets a locked-out admin back in', async (t) => {
    const server = await startCommand(t)
    const admin = await server.setUp()
    const { guest, storage } = server
    const signIn = (password) =>
      guest.post('/auth/login', { email: firstAdmin.email, password })
    await eventually(async () => (await signIn('forgotten')).status === 429)

    await expectExit(1, ['reset-admin', 'x@y.example'], storage, /: it@works/)
    const output = await expectExit(
      0,
      ['reset-admin'],
      storage,
      /office\/reset#/
    )
    const reset = {
      code: output.match(/#(\w+)/)[1],
      password: 'remembered now',
    }
    await guest.ok.post('/auth/reset', reset)
    assert.equal((await signIn(reset.password)).status, 200)
    assertRefused(await admin.get('/me'), 401, 'sign_in_needed')
    assertRefused(await guest.post('/auth/reset', reset), 422, 'code_invalid')
  })
})
