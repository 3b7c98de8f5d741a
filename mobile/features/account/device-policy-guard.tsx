import { use, useState, type ReactElement, type ReactNode } from 'react'
import { SignOutSheet } from '@/features/auth/sign-out-sheet'
import { SecurityGuard } from '@/features/security/security-guard'
import { LaunchPolicyContext } from './account-context'
import { useFirmSettings } from './account-hooks'

/** Connects `SecurityGuard` to the firm's policy and to sign-out. */
export function DevicePolicyGuard({ children }: { children: ReactNode }): ReactElement {
  const firm = useFirmSettings()
  const policy = use(LaunchPolicyContext) ?? firm
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)

  return (
    <>
      <SecurityGuard
        policy={policy}
        firmName={firm.firmName}
        onSignOut={() => setIsSignOutOpen(true)}
      >
        {children}
      </SecurityGuard>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </>
  )
}
