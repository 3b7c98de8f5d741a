import { useState } from 'react'
import type { SecurityPolicy } from './security-checks'

/**
 * Returns the policy in force for this launch: `policy` until the launch's first sync has finished,
 * and from then on the value it had at that moment. A later change never interrupts work.
 */
export function useLaunchPolicy(
  policy: SecurityPolicy,
  isLaunchSyncFinished: boolean,
): SecurityPolicy {
  const [launchPolicy, setLaunchPolicy] = useState<SecurityPolicy | null>(null)
  if (isLaunchSyncFinished && !launchPolicy) setLaunchPolicy(policy)
  return launchPolicy ?? policy
}
