import * as Notifications from 'expo-notifications'
import { createLocalNotifications } from './notifications'

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }))
jest.mock('expo-linking', () => ({}))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const NOTIFICATION = { id: 'notification-1', title: 'Title', body: 'Body' }

function getLastRequest() {
  return jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall?.[0]
}

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the response %j is the permission %s', async (response, expectedPermission) => {
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue(response as Notifications.NotificationPermissionsStatus)

  expect(await createLocalNotifications().getPermission()).toBe(expectedPermission)
})

test('a notification with a time is scheduled for that time', async () => {
  const at = new Date('2027-01-22T18:00:00Z')

  await createLocalNotifications().scheduleNotification({ ...NOTIFICATION, at })

  expect(getLastRequest()?.trigger).toEqual({ type: 'date', date: at, channelId: 'reminders' })
})

test('a notification without a time is ongoing, on the muted channel', async () => {
  await createLocalNotifications().scheduleNotification(NOTIFICATION)

  expect(getLastRequest()).toMatchObject({
    content: { sticky: true },
    trigger: { channelId: 'running-timer' },
  })
})

test('cancelling also removes a notification that is already shown', async () => {
  await createLocalNotifications().cancelNotification('notification-1')

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1')
})
