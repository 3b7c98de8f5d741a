import type { ReactNode } from 'react'
import { Screen } from '@/components/layout/screen'
import { SecurityCheckScreen } from './security-check-screen'
import { findFailedCheck, type SecurityPolicy } from './security-checks'
import { useSecurityChecks } from './use-security-checks'

interface SecurityGuardProps {
  policy: SecurityPolicy
  firmName: string
  onSignOut(): void
  children: ReactNode
}

/**
 * Renders the Security check in place of `children` while the phone fails the firm's policy.
 * It does not navigate, so no deep link can bypass it.
 */
export function SecurityGuard({
  policy,
  firmName,
  onSignOut,
  children,
}: SecurityGuardProps): ReactNode {
  const { results, runChecks } = useSecurityChecks(policy)

  if (!results) return <Screen />
  if (!findFailedCheck(results)) return children

  return (
    <SecurityCheckScreen
      policy={policy}
      firmName={firmName}
      results={results}
      runChecks={runChecks}
      onSignOut={onSignOut}
    />
  )
}
