import { useCallback, useEffect, useRef, useState } from 'react'
import { useServices } from '@/services/services-context'
import {
  hasRequirements,
  runSecurityChecks,
  type CheckResult,
  type SecurityPolicy,
} from './security-checks'

interface SecurityChecks {
  /** Null until the first run of a launch has finished. */
  results: CheckResult[] | null
  runChecks(): Promise<CheckResult[]>
}

/** Checks the phone against `policy` on mount, on a policy change and on return to the foreground. */
export function useSecurityChecks(policy: SecurityPolicy): SecurityChecks {
  const { appState, crashReporter, devicePolicy } = useServices()
  const { requirePin, requireEncryption } = policy
  const isRequired = hasRequirements(policy)
  const [results, setResults] = useState<CheckResult[] | null>(isRequired ? null : [])
  const latestRunId = useRef(0)

  const runChecks = useCallback(() => {
    const runId = ++latestRunId.current
    return runSecurityChecks(
      { requirePin, requireEncryption },
      devicePolicy,
      crashReporter.recordError,
    ).then((nextResults) => {
      // A slow run for an earlier policy must not unlock the app.
      if (runId === latestRunId.current) setResults(nextResults)
      return nextResults
    })
  }, [crashReporter, devicePolicy, requireEncryption, requirePin])

  useEffect(() => {
    if (!isRequired) return undefined
    void runChecks()
    return appState.subscribe((isActive) => {
      if (isActive) void runChecks()
    })
  }, [appState, isRequired, runChecks])

  return { results: isRequired ? results : [], runChecks }
}
