import type { Violation } from '@tenths/api-client'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useFirmSettings } from '@/features/account/account-hooks'
import { useFormatters } from '@/lib/use-formatters'
import { describeViolation } from './violation-message'

export function useViolationMessage(): (violation: Violation) => string {
  const { t } = useTranslation('rules')
  const firm = useFirmSettings()
  const formatters = useFormatters()
  return useCallback(
    (violation) => describeViolation(violation, { t, firm, formatters }),
    [t, firm, formatters],
  )
}
