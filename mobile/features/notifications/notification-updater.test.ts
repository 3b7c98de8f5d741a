import { createFakeNotifications } from '@/dev/fake-notifications'
import { createNotificationUpdater } from './notification-updater'

const NOTICE = { id: 'timer-running', title: 'Timer running', body: 'Since 14:16.' }

function createUpdater() {
  const service = createFakeNotifications()
  const scheduleNotification = jest.spyOn(service, 'scheduleNotification')
  return { service, scheduleNotification, updateNotifications: createNotificationUpdater(service) }
}

test('the first update removes the notifications of an earlier launch', async () => {
  const { service, updateNotifications } = createUpdater()
  await service.scheduleNotification(NOTICE)

  await updateNotifications([])

  expect(service.scheduled.size).toBe(0)
})

test('an unchanged notification is not scheduled again', async () => {
  const { scheduleNotification, updateNotifications } = createUpdater()
  await updateNotifications([NOTICE])

  await updateNotifications([{ ...NOTICE }])

  expect(scheduleNotification).toHaveBeenCalledTimes(1)
})

test('a changed notification is replaced', async () => {
  const { service, updateNotifications } = createUpdater()
  await updateNotifications([NOTICE])

  await updateNotifications([{ ...NOTICE, body: 'Since 15:00.' }])

  expect(service.scheduled.get('timer-running')?.body).toBe('Since 15:00.')
})

test('a notification that failed to schedule is tried again by the next update', async () => {
  const { service, scheduleNotification, updateNotifications } = createUpdater()
  scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed'))
  await expect(updateNotifications([NOTICE])).rejects.toThrow('Scheduling failed')

  await updateNotifications([NOTICE])

  expect(service.scheduled.size).toBe(1)
})
