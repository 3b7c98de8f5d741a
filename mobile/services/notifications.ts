import { openSettings } from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'
import { i18n } from '@/lib/i18n/i18n'
import type { LocalNotification, LocalNotifications, NotificationPermission } from './services'

const REMINDER_CHANNEL_ID = 'reminders'
const ONGOING_CHANNEL_ID = 'running-timer'

/** Android 13 shows its permission prompt only after a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  await Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: i18n.t('notificationChannels.reminders'),
    importance: Notifications.AndroidImportance.DEFAULT,
  })
  // Android hides low-importance notifications from the lock screen, so this one is muted instead.
  await Notifications.setNotificationChannelAsync(ONGOING_CHANNEL_ID, {
    name: i18n.t('notificationChannels.runningTimer'),
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
  })
}

/** Android 13 reports the status 'denied' before it has asked, so `canAskAgain` decides. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted'
  return canAskAgain ? 'undetermined' : 'denied'
}

function buildRequest({
  id,
  title,
  body,
  at,
}: LocalNotification): Notifications.NotificationRequestInput {
  if (!at) {
    return {
      identifier: id,
      content: { title, body, sticky: true, autoDismiss: false },
      trigger: { channelId: ONGOING_CHANNEL_ID },
    }
  }
  return {
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: REMINDER_CHANNEL_ID,
    },
  }
}

export function createLocalNotifications(): LocalNotifications {
  // Without a handler, a notification that arrives while the app is open is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  })

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannels()
      return toPermission(await Notifications.requestPermissionsAsync())
    },
    openSettings,
    async scheduleNotification(notification) {
      await createChannels()
      await Notifications.scheduleNotificationAsync(buildRequest(notification))
    },
    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id)
      await Notifications.dismissNotificationAsync(id)
    },
    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync()
      await Notifications.dismissAllNotificationsAsync()
    },
  }
}
