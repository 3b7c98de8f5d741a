import { buildMatter, buildTimer } from '@/test/builders'
import { createMockPhone } from '@/test/mock-phone'

test('the offer of synced time that a stop missed has the details edited offline', async () => {
  const { phone, mockApi } = await createMockPhone()
  const { phone: otherPhone } = await createMockPhone(mockApi)
  mockApi.putCodes({ matters: [buildMatter()] })
  const timer = buildTimer({ state: 'paused', startedAt: null, accumulatedSeconds: 1200 })
  const details = { matterId: 'matter-2', labels: { matterName: 'Patent Appeal' }, note: 'Call' }
  await otherPhone.timerStore.saveTimer(timer)
  await otherPhone.sync()
  await phone.sync()
  await phone.timerActions.adjustTimer(timer.id, 3600)
  await phone.sync()
  await phone.timerActions.updateTimer(timer.id, details)
  await phone.relaunch()
  await otherPhone.timerActions.stopTimer(timer.id)
  await otherPhone.sync()

  await phone.sync()

  const conflicts = phone.entryStore.getSnapshot().filter((entry) => entry.conflict)
  expect(conflicts).toMatchObject([
    {
      unroundedSeconds: 3600,
      matterId: 'matter-2',
      labels: { matterName: 'Patent Appeal' },
      narrative: 'Call',
    },
  ])
})
