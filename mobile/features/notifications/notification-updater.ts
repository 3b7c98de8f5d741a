import isDeepEqual from 'fast-deep-equal'
import { createTaskQueue } from '@/lib/task-queue'
import type { LocalNotification, LocalNotifications } from '@/services/services'

type NotificationService = Pick<
  LocalNotifications,
  'scheduleNotification' | 'cancelNotification' | 'cancelAllNotifications'
>

/** Makes the phone's notifications equal to `expected`. Calls run one at a time. */
export type UpdateNotifications = (expected: readonly LocalNotification[]) => Promise<void>

export function createNotificationUpdater(service: NotificationService): UpdateNotifications {
  const enqueueTask = createTaskQueue()
  const scheduledById = new Map<string, LocalNotification>()
  let isInitialized = false

  async function applyChanges(expected: readonly LocalNotification[]): Promise<void> {
    // `scheduledById` lacks the notifications that a previous launch scheduled.
    if (!isInitialized) await service.cancelAllNotifications()
    isInitialized = true

    for (const id of [...scheduledById.keys()]) {
      if (expected.some((notification) => notification.id === id)) continue
      await service.cancelNotification(id)
      scheduledById.delete(id)
    }
    for (const notification of expected) {
      if (isDeepEqual(notification, scheduledById.get(notification.id))) continue
      await service.scheduleNotification(notification)
      scheduledById.set(notification.id, notification)
    }
  }

  return (expected) => enqueueTask(() => applyChanges(expected))
}
