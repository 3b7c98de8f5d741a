import type { CrashReporter } from './services'

/** For builds that have no Firebase project to report to. */
export const noOpCrashReporter: CrashReporter = { setUser() {}, recordError() {} }
