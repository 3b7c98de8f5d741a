import { useMemo } from 'react'
import { useAccount } from '@/features/account/account-context'
import { useEntries, useSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import { useObservable } from '@/lib/use-observable'
import type { RuleContext } from './check-release'

export function useRuleContext(): RuleContext {
  const { firm, receiptsEnabled } = useSettings()
  const receiptStatuses = useObservable(useAccount().receiptStore)
  const codes = useCodes()
  const entries = useEntries()
  return useMemo(
    () => ({ firm, receiptsEnabled, receiptStatuses, codes, entries }),
    [firm, receiptsEnabled, receiptStatuses, codes, entries],
  )
}
