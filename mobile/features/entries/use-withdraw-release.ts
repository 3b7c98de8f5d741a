import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import type { LocalEntry } from '@/features/sync/local-entry'

/** Returns a function that makes a queued entry a draft again. A toast reports the result. */
export function useWithdrawRelease(): (entry: LocalEntry) => Promise<void> {
  const { t } = useTranslation('entries')
  const { entryStore } = useAccount()
  const showToast = useToast()
  const reportSaveFailure = useReportSaveFailure()

  return async (entry) => {
    try {
      const isWithdrawn = await entryStore.withdrawRelease(entry.id)
      showToast({ message: isWithdrawn ? t('withdrawal.done') : t('withdrawal.alreadySent') })
    } catch (error) {
      reportSaveFailure(error)
    }
  }
}
