import { useState } from 'react'
import type { SecurityPolicy } from './security-checks'

/**
 * Returns the policy in force for this launch: `policy` until the launch's first sync has finished,
 * and from then on its first defined value. A later change never interrupts work.
 */
export function useLaunchPolicy(
  policy: SecurityPolicy | undefined,
  isLaunchSyncFinished: boolean,
): SecurityPolicy | undefined {
  const [launchPolicy, setLaunchPolicy] = useState<SecurityPolicy | null>(null)
  if (isLaunchSyncFinished && policy && !launchPolicy) setLaunchPolicy(policy)
  return launchPolicy ?? policy
}
