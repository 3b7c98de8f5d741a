import type {
  LocalNotification,
  LocalNotifications,
  NotificationPermission,
} from '@/services/services'

export interface FakeNotifications extends LocalNotifications {
  scheduled: Map<string, LocalNotification>
}

/** Records notifications without showing them. A permission request is always granted. */
export function createFakeNotifications(): FakeNotifications {
  const scheduled = new Map<string, LocalNotification>()
  let permission: NotificationPermission = 'undetermined'

  return {
    scheduled,
    getPermission: async () => permission,
    async requestPermission() {
      permission = 'granted'
      return permission
    },
    async openSettings() {},
    async scheduleNotification(notification) {
      scheduled.set(notification.id, notification)
    },
    async cancelNotification(id) {
      scheduled.delete(id)
    },
    async cancelAllNotifications() {
      scheduled.clear()
    },
  }
}
