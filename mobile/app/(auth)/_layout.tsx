import { Stack } from 'expo-router'
import type { ReactElement } from 'react'
import { SignedOutGuard } from '@/features/auth/session-guards'

export default function AuthLayout(): ReactElement {
  return (
    <SignedOutGuard>
      <Stack screenOptions={{ headerShown: false }} />
    </SignedOutGuard>
  )
}
