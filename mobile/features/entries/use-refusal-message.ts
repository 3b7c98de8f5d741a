import { useTranslation } from 'react-i18next'
import { useViolationMessage } from '@/features/rules/use-violation-message'
import type { LocalEntry } from '@/features/sync/local-entry'
import { listUnresolvedViolations } from './entry-problems'
import { useRequirementContext } from './use-requirement-context'

/** Returns a function that says what to do about an entry that the server refused. */
export function useRefusalMessage(): (entry: LocalEntry) => string {
  const { t } = useTranslation('entries')
  const getViolationMessage = useViolationMessage()
  const context = useRequirementContext()

  return (entry) => {
    const violations = listUnresolvedViolations(entry, context)
    // Codes sync after entries, so `refusalResolved` must also hold for a code that is still closed.
    return violations.length > 0
      ? violations.map(getViolationMessage).join(' ')
      : t('refusalResolved')
  }
}
