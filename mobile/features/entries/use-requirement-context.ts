import { useMemo } from 'react'
import { useSettings } from '@/features/account/account-hooks'
import { useCodes } from '@/features/codes/use-codes'
import type { RequirementContext } from '@/features/rules/entry-state'

/** Unlike `useRuleContext`, it reads no stored entries. */
export function useRequirementContext(): RequirementContext {
  const { firm, receiptsEnabled } = useSettings()
  const codes = useCodes()
  return useMemo(() => ({ firm, receiptsEnabled, codes }), [firm, receiptsEnabled, codes])
}
