import { getApps } from '@react-native-firebase/app'
import {
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from '@react-native-firebase/crashlytics'
import { noOpCrashReporter } from './no-op-crash-reporter'
import type { CrashReporter } from './services'

export function createCrashReporter(): CrashReporter {
  // A build without the Google services files has no Firebase app, and getCrashlytics would throw.
  if (getApps().length === 0) return noOpCrashReporter

  // This also installs the handlers for uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics()

  return {
    setUser(user) {
      void Promise.allSettled([
        setUserId(crashlytics, user?.userId ?? ''),
        setAttribute(crashlytics, 'firmId', user?.firmId ?? ''),
      ])
    },
    recordError(error) {
      // A thrown value of another type could hold client text, so only its type is reported.
      recordError(
        crashlytics,
        error instanceof Error ? error : new Error(`thrown value of type ${typeof error}`),
      )
    },
  }
}
