import type { DevicePolicy } from '@/services/services'

export interface SecurityPolicy {
  requirePin: boolean
  requireEncryption: boolean
}

export type CheckType = 'admin' | 'encryption' | 'pin'

export interface CheckResult {
  type: CheckType
  hasPassed: boolean
}

const CHECKS: Record<CheckType, (devicePolicy: DevicePolicy) => Promise<boolean>> = {
  admin: (devicePolicy) => devicePolicy.isAdminActive(),
  encryption: (devicePolicy) => devicePolicy.isStorageEncrypted(),
  pin: (devicePolicy) => devicePolicy.isPinSet(),
}

export function hasRequirements(policy: SecurityPolicy): boolean {
  return policy.requirePin || policy.requireEncryption
}

/** Returns the translation key that names the requirements of `policy`, which must have some. */
export function getPolicyKey(policy: SecurityPolicy): 'both' | 'pin' | 'encryption' {
  if (!policy.requireEncryption) return 'pin'
  return policy.requirePin ? 'both' : 'encryption'
}

function listRequiredChecks(policy: SecurityPolicy, isAdminSupported: boolean): CheckType[] {
  const types: CheckType[] = []
  if (isAdminSupported && hasRequirements(policy)) types.push('admin')
  if (policy.requireEncryption) types.push('encryption')
  if (policy.requirePin) types.push('pin')
  return types
}

/** Runs the checks that `policy` requires. A check that throws fails and is passed to `onError`. */
export function runSecurityChecks(
  policy: SecurityPolicy,
  devicePolicy: DevicePolicy,
  onError: (error: unknown) => void,
): Promise<CheckResult[]> {
  async function runCheck(type: CheckType): Promise<CheckResult> {
    try {
      return { type, hasPassed: await CHECKS[type](devicePolicy) }
    } catch (error) {
      onError(error)
      return { type, hasPassed: false }
    }
  }

  return Promise.all(listRequiredChecks(policy, devicePolicy.isAdminSupported).map(runCheck))
}

export function findFailedCheck(results: readonly CheckResult[]): CheckType | undefined {
  return results.find((result) => !result.hasPassed)?.type
}
