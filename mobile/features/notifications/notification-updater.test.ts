import { createFakeNotifications } from '@/dev/fake-notifications'
import { createNotificationUpdater } from './notification-updater'

const NOTIFICATION = { id: 'timer-running', title: 'Timer running', body: 'Since 14:16.' }

function createUpdater() {
  const service = createFakeNotifications()
  const scheduleNotification = jest.spyOn(service, 'scheduleNotification')
  return { service, scheduleNotification, updateNotifications: createNotificationUpdater(service) }
}

test('the first update removes the notifications of an earlier launch', async () => {
  const { service, updateNotifications } = createUpdater()
  await service.scheduleNotification(NOTIFICATION)

  await updateNotifications([])

  expect(service.scheduled.size).toBe(0)
})

test('an unchanged notification is not scheduled again', async () => {
  const { scheduleNotification, updateNotifications } = createUpdater()
  await updateNotifications([NOTIFICATION])

  await updateNotifications([{ ...NOTIFICATION }])

  expect(scheduleNotification).toHaveBeenCalledTimes(1)
})

test('a changed notification is replaced', async () => {
  const { service, updateNotifications } = createUpdater()
  await updateNotifications([NOTIFICATION])

  await updateNotifications([{ ...NOTIFICATION, body: 'Since 15:00.' }])

  expect(service.scheduled.get('timer-running')?.body).toBe('Since 15:00.')
})

test('a notification that failed to schedule is tried again by the next update', async () => {
  const { service, scheduleNotification, updateNotifications } = createUpdater()
  scheduleNotification.mockRejectedValueOnce(new Error('Scheduling failed'))
  await expect(updateNotifications([NOTIFICATION])).rejects.toThrow('Scheduling failed')

  await updateNotifications([NOTIFICATION])

  expect(service.scheduled.size).toBe(1)
})
