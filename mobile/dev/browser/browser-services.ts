import type { Services } from '@/services/services'
import { getDevApiUrl } from '../dev-api-url'
import { createFakeNotifications } from '../fake-notifications'
import { TextDateTimePicker } from '../text-date-time-picker'

// The end-to-end tests set this key to point one exported bundle at a server on a free port.
const API_URL_KEY = 'dev.api-url'
const TOKEN_KEY = 'dev.session-token'
// A browser's file picker needs no permission, so the screenshots set this key to deny it.
const CAMERA_DENIED_KEY = 'dev.camera-denied'

type BrowserServices = Pick<
  Services,
  | 'apiUrl'
  | 'DateTimePicker'
  | 'haptics'
  | 'locale'
  | 'notifications'
  | 'photoPicker'
  | 'tokenStore'
>

/** Builds stand-ins for the services that a browser lacks. */
export function createBrowserServices({
  locale,
  photoPicker,
  storage,
}: Pick<Services, 'locale' | 'photoPicker' | 'storage'>): BrowserServices {
  return {
    apiUrl: localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(window.location.host),
    DateTimePicker: TextDateTimePicker,
    haptics: { playImpact() {}, playSelection() {}, playSuccess() {} },
    // Browsers differ in whether and how they report the first day of the week.
    locale: { ...locale, weekStartsOn: 1 },
    notifications: createFakeNotifications(),
    photoPicker: {
      ...photoPicker,
      requestCameraPermission: async () => localStorage.getItem(CAMERA_DENIED_KEY) === null,
    },
    tokenStore: {
      getToken: () => storage.getItem(TOKEN_KEY),
      setToken: (token) => storage.setItem(TOKEN_KEY, token),
      deleteToken: () => storage.removeItem(TOKEN_KEY),
    },
  }
}
