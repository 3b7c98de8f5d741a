import { useMemo } from 'react'
import { useEntries, useSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import type { RuleContext } from './check-release'

export function useRuleContext(): RuleContext {
  const { firm, receiptsEnabled } = useSettings()
  const codes = useCodes()
  const entries = useEntries()
  return useMemo(
    () => ({ firm, receiptsEnabled, codes, entries }),
    [firm, receiptsEnabled, codes, entries],
  )
}
