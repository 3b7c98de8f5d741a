import path from 'node:path'
import { convertToEdit } from '@/features/sync/entry-store'
import { splitDraft } from '../split-draft'
import { loseResponse, type TestPhone } from '../test-phone'
import { setUpOperatorCommand } from './operator-command'
import { runCommand } from './support/go-process'
import { createTestAccount, setUpGoServer } from './test-account'

const getServer = setUpGoServer()
const runOperatorCommand = setUpOperatorCommand(getServer)

/** Dumps the database. Returns a function that restores it as an operator would. */
async function createBackup(): Promise<() => Promise<void>> {
  const server = getServer()
  const { databaseUrl } = server
  const dumpPath = path.join(server.temporaryDirectory, 'backup.dump')
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, databaseUrl])

  return async () => {
    await server.stop()
    const restoreOptions = ['--clean', '--single-transaction', '--dbname', databaseUrl]
    await runCommand('pg_restore', [...restoreOptions, dumpPath])
    await runOperatorCommand(['reset-sync'])
    await server.start()
  }
}

/** Creates a phone with one synced draft, and a backup that contains it. */
async function createBackedUpDraft() {
  const account = await createTestAccount(getServer())
  const phone = await account.createPhone()
  const edit = account.buildEdit({ narrative: 'Before the backup' })
  await phone.entryStore.saveEntry(edit)
  await phone.sync()
  return { account, phone, id: edit.entry.id, restoreBackup: await createBackup() }
}

async function keepVersion(phone: TestPhone, id: string, keep: 'phone' | 'server'): Promise<void> {
  await phone.entryStore.resolveConflict(phone.getEntry(id), { keep })
  await phone.sync()
}

test('entries created or edited after the backup are conflicts that the user can keep', async () => {
  const { account, phone, id, restoreBackup } = await createBackedUpDraft()
  const newEdit = account.buildEdit({ narrative: 'Created after the backup' })
  await phone.entryStore.saveEntry(newEdit)
  await phone.editNarrative(id, 'Edited after the backup')
  await phone.sync()
  await restoreBackup()

  await phone.sync()
  expect(phone.getEntry(id).conflict?.kind).toBe('differs_after_restore')
  expect(phone.getEntry(newEdit.entry.id).conflict?.kind).toBe('missing_after_restore')
  await keepVersion(phone, id, 'phone')
  await keepVersion(phone, newEdit.entry.id, 'phone')

  const narratives = (await account.listEntryRows()).map((row) => row.narrative)
  expect(narratives.sort()).toEqual(['Created after the backup', 'Edited after the backup'])
})

test('a release undone by the restore is marked, and is not released again', async () => {
  const { account, phone, id, restoreBackup } = await createBackedUpDraft()
  await phone.entryStore.releaseEntries([convertToEdit(phone.getEntry(id))])
  await phone.sync()
  await restoreBackup()

  await phone.sync()

  expect(phone.getEntry(id).conflict).toMatchObject({ wasReleased: true })
  expect(await account.listEntryRows()).toMatchObject([{ status: 'draft', releaseCount: 0 }])
})

test('a release whose response was lost before the restore is not released again', async () => {
  const { account, phone, id, restoreBackup } = await createBackedUpDraft()
  await phone.entryStore.releaseEntries([convertToEdit(phone.getEntry(id))])
  phone.interceptOnce('/entries/push', loseResponse)
  await phone.sync()
  await restoreBackup()

  await phone.sync()

  expect(phone.getEntry(id).conflict).toMatchObject({ wasReleased: true })
  expect(await account.listEntryRows()).toMatchObject([{ status: 'draft', releaseCount: 0 }])
})

test('a missing entry kept on two phones exists once', async () => {
  const { account, phone, restoreBackup } = await createBackedUpDraft()
  const newEdit = account.buildEdit()
  await phone.entryStore.releaseEntries([newEdit])
  await phone.sync()
  const secondPhone = await account.createPhone()
  await restoreBackup()
  await phone.sync()
  await secondPhone.sync()

  await keepVersion(phone, newEdit.entry.id, 'phone')
  await keepVersion(secondPhone, newEdit.entry.id, 'phone')

  expect(await account.listEntryRows()).toHaveLength(2)
  expect(secondPhone.getEntry(newEdit.entry.id).syncState).toBe('synced')
})

test('unsent edits and running timers sync after the restore with no conflict', async () => {
  const { account, phone, id, restoreBackup } = await createBackedUpDraft()
  await phone.timerActions.startTimer()
  await phone.sync()
  await phone.editNarrative(id, 'Edited offline')
  await restoreBackup()

  await phone.sync()

  expect(await account.listEntryRows()).toMatchObject([{ narrative: 'Edited offline' }])
  expect(await account.listTimerRows()).toMatchObject([{ state: 'running' }])
})

describe('a split after the backup', () => {
  /** Both phones have synced a split into 36 and 24 minutes, and then the backup's 60 minutes. */
  async function createUndoneSplit() {
    const { account, phone, id, restoreBackup } = await createBackedUpDraft()
    const partId = await splitDraft(phone, id, 24)
    await phone.sync()
    const secondPhone = await account.createPhone()
    await restoreBackup()
    await phone.sync()
    await secondPhone.sync()

    async function listMinutes() {
      return (await account.listEntryRows()).map((row) => row.durationMinutes).sort()
    }

    return { phone, secondPhone, id, partId, listMinutes }
  }

  test.each([
    ['server', [60]],
    ['phone', [24, 36]],
  ] as const)(
    "keeping the part and then the %s's original keeps 60 minutes",
    async (keep, expected) => {
      const { phone, id, partId, listMinutes } = await createUndoneSplit()

      await keepVersion(phone, partId, 'phone')
      await keepVersion(phone, id, keep)

      expect(await listMinutes()).toEqual(expected)
    },
  )

  test("keeping the phone's original and then the part keeps 60 minutes", async () => {
    const { phone, id, partId, listMinutes } = await createUndoneSplit()

    await keepVersion(phone, id, 'phone')
    await keepVersion(phone, partId, 'phone')

    expect(await listMinutes()).toEqual([24, 36])
  })

  test("keeping the server's original discards the part on a phone that only pulled the split", async () => {
    const { secondPhone, id, partId } = await createUndoneSplit()

    await keepVersion(secondPhone, id, 'server')

    expect(secondPhone.entryStore.getEntry(partId)).toBeUndefined()
  })

  test('keeping the split on one phone ends the conflicts on the other', async () => {
    const { phone, secondPhone, id, partId } = await createUndoneSplit()

    await keepVersion(phone, id, 'phone')
    await keepVersion(phone, partId, 'phone')

    expect(await secondPhone.sync()).toMatchObject({ conflictCount: 0 })
  })

  test('the part is not sent after the other phone has repeated the split', async () => {
    const { phone, secondPhone, id, partId, listMinutes } = await createUndoneSplit()
    await keepVersion(phone, id, 'server')
    await splitDraft(phone, id, 24)
    await phone.sync()
    await secondPhone.sync()

    await keepVersion(secondPhone, partId, 'phone')

    expect(await listMinutes()).toEqual([24, 36])
  })
})
