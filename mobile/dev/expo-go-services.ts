import Constants from 'expo-constants'
import type * as NotificationsModule from '@/services/notifications'
import type { Services } from '@/services/services'
import { getDevApiUrl } from './dev-api-url'

export function createExpoGoServices(): Pick<Services, 'apiUrl' | 'notifications'> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import also runs, and warns, in a browser
  const notifications: typeof NotificationsModule = require('@/services/notifications')

  return {
    apiUrl: getDevApiUrl(Constants.expoConfig?.hostUri ?? 'localhost'),
    notifications: notifications.createLocalNotifications(),
  }
}
