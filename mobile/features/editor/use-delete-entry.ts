import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import type { LocalEntry } from '@/features/sync/local-entry'

/** Returns a function that deletes a draft, offers Undo, and resolves to whether it succeeded. */
export function useDeleteEntry(): (entry: LocalEntry) => Promise<boolean> {
  const { t } = useTranslation(['editor', 'common'])
  const { entryStore, activityQueue } = useAccount()
  const showToast = useToast()
  const reportSaveFailure = useReportSaveFailure()

  return async (entry) => {
    try {
      await entryStore.deleteEntry(entry)
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
    activityQueue.recordEvent('entry_deleted')
    showToast({
      message: t('toasts.deleted'),
      action: {
        label: t('common:undo'),
        onPress: () => void entryStore.restoreEntry(entry).catch(reportSaveFailure),
      },
    })
    return true
  }
}
