import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import type { SyncedPreferences } from '@/features/sync/synced-preferences'

type UpdatePreferences = (
  ...edit: Parameters<SyncedPreferences['updatePreferences']>
) => Promise<boolean>

/** The returned function resolves to whether the edit was stored, and shows a toast if not. */
export function useUpdatePreferences(): UpdatePreferences {
  const { syncedPreferences } = useAccount()
  const reportSaveFailure = useReportSaveFailure()

  return async (edit) => {
    try {
      await syncedPreferences.updatePreferences(edit)
      return true
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
  }
}
