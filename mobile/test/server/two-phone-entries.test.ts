import { convertToEdit } from '@/features/sync/entry-store'
import { setUpGoServer } from './test-account'
import { createPhones } from './two-phones'

const getServer = setUpGoServer()

/** Creates two phones that have both synced one draft. */
async function createSharedDraft() {
  const phones = await createPhones(getServer())
  const edit = phones.account.buildEdit({ narrative: 'Original' })
  await phones.phoneA.entryStore.saveEntry(edit)
  await phones.syncBoth()
  return { ...phones, id: edit.entry.id }
}

async function createEditConflict() {
  const context = await createSharedDraft()
  await context.phoneA.editNarrative(context.id, 'From A')
  await context.phoneB.editNarrative(context.id, 'From B')
  await context.syncBoth()
  return context
}

test('a draft edited on two phones is a conflict that shows both versions', async () => {
  const { phoneB, id } = await createEditConflict()

  expect(phoneB.getEntry(id)).toMatchObject({
    syncState: 'conflict',
    conflict: {
      kind: 'edited_elsewhere',
      phoneVersion: { narrative: 'From B' },
      serverVersion: { narrative: 'From A' },
    },
  })
})

test.each([
  ['phone', 'From B'],
  ['server', 'From A'],
] as const)("keeping the %s's version leaves one entry on both phones", async (keep, narrative) => {
  const { phoneA, phoneB, syncBoth, id } = await createEditConflict()

  await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep })
  await syncBoth()

  expect(phoneA.entryStore.getSnapshot()).toMatchObject([{ narrative, syncState: 'synced' }])
  expect(phoneB.entryStore.getSnapshot()).toMatchObject([{ narrative, syncState: 'synced' }])
})

test('a choice is refused if the server has a version that the user has not seen', async () => {
  const { phoneA, phoneB, syncBoth, id } = await createEditConflict()
  const shownEntry = phoneB.getEntry(id)
  await phoneA.editNarrative(id, 'From A again')
  await syncBoth()

  const choice = phoneB.entryStore.resolveConflict(shownEntry, { keep: 'phone' })

  await expect(choice).rejects.toThrow('is out of date')
})

test("an editor left open while the other phone's edit arrives does not overwrite it", async () => {
  const { account, phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  const { baseVersion } = phoneB.getEntry(id)
  await phoneA.editNarrative(id, 'From A')
  await syncBoth()

  const edit = account.buildEdit({ id, narrative: 'From B' })
  await phoneB.entryStore.saveEntry({ ...edit, baseVersion })
  await syncBoth()

  expect(phoneB.getEntry(id).conflict?.kind).toBe('edited_elsewhere')
})

test('an offline edit of an entry released elsewhere is offered as a new draft', async () => {
  const { phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneA.entryStore.releaseEntries([convertToEdit(phoneA.getEntry(id))])
  await phoneB.editNarrative(id, 'From B')
  await syncBoth()
  expect(phoneB.getEntry(id).conflict?.kind).toBe('released_elsewhere')

  await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'phone' })
  await syncBoth()

  expect(phoneA.entryStore.getSnapshot()).toMatchObject([
    { id, status: 'released', narrative: 'Original' },
    { status: 'draft', narrative: 'From B' },
  ])
})

test('an offline edit of an entry deleted elsewhere is offered as a new draft', async () => {
  const { account, phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneA.entryStore.deleteEntry(phoneA.getEntry(id))
  await phoneB.editNarrative(id, 'From B')
  await syncBoth()
  expect(phoneB.getEntry(id).conflict?.kind).toBe('deleted_elsewhere')

  await phoneB.entryStore.resolveConflict(phoneB.getEntry(id), { keep: 'phone' })
  await syncBoth()

  expect(phoneB.entryStore.getEntry(id)).toBeUndefined()
  expect(await account.listEntryRows()).toMatchObject([{ status: 'draft', narrative: 'From B' }])
})

test('an offline deletion of a draft edited elsewhere is a conflict', async () => {
  const { phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneA.editNarrative(id, 'From A')
  await phoneB.entryStore.deleteEntry(phoneB.getEntry(id))

  await syncBoth()

  expect(phoneB.getEntry(id).conflict).toMatchObject({
    phoneVersion: null,
    serverVersion: { narrative: 'From A' },
  })
})

test('a conflict over a deletion ends once the other phone deletes the draft too', async () => {
  const { phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneA.editNarrative(id, 'From A')
  await phoneB.entryStore.deleteEntry(phoneB.getEntry(id))
  await syncBoth()

  await phoneA.entryStore.deleteEntry(phoneA.getEntry(id))
  await syncBoth()

  expect(phoneB.entryStore.getSnapshot()).toEqual([])
})

test('an unstorable edit is offered as a new draft once the entry is released elsewhere', async () => {
  const { phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneB.editNarrative(id, 'x'.repeat(4001))
  await syncBoth()

  await phoneA.entryStore.releaseEntries([convertToEdit(phoneA.getEntry(id))])
  await syncBoth()

  expect(phoneB.getEntry(id).conflict?.kind).toBe('released_elsewhere')
})

test('a draft released on both phones is released once, with no conflict', async () => {
  const { account, phoneA, phoneB, syncBoth, id } = await createSharedDraft()
  await phoneA.entryStore.releaseEntries([convertToEdit(phoneA.getEntry(id))])
  await phoneB.entryStore.releaseEntries([convertToEdit(phoneB.getEntry(id))])

  await syncBoth()

  expect(await account.listEntryRows()).toMatchObject([{ releaseCount: 1 }])
  expect(phoneB.getEntry(id).syncState).toBe('synced')
})

test('different preferences edited on two phones are both kept', async () => {
  const { phoneA, phoneB, syncBoth } = await createSharedDraft()
  await phoneA.syncedPreferences.updatePreferences({ dailyGoalMinutes: 420 })
  await phoneB.syncedPreferences.updatePreferences({ daysOff: ['2027-01-29'] })

  await syncBoth()

  expect(phoneA.syncedPreferences.getSnapshot()).toMatchObject({
    dailyGoalMinutes: 420,
    daysOff: ['2027-01-29'],
  })
})
