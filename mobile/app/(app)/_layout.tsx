import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { DevicePolicyGuard } from '@/features/account/device-policy-guard'
import { FirstDownloadGuard } from '@/features/account/first-download-guard'
import { SignedInGuard } from '@/features/auth/session-guards'
import { UnsavedFormRecovery } from '@/features/editor/unsaved-form-recovery'
import { NotificationScheduler } from '@/features/notifications/notification-scheduler'

// A deep-linked screen gets the tabs beneath it, so that Back returns to them.
export const unstable_settings = { anchor: '(tabs)' }

export default function AppLayout(): ReactElement {
  return (
    <SignedInGuard>
      <FirstDownloadGuard>
        <NotificationScheduler />
        <DevicePolicyGuard>
          <Stack screenOptions={{ headerShown: false }} />
          <UnsavedFormRecovery />
        </DevicePolicyGuard>
      </FirstDownloadGuard>
    </SignedInGuard>
  )
}
