import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import type { PreferenceStore } from '@/features/sync/preference-store'

type UpdatePreferences = (
  ...edit: Parameters<PreferenceStore['updatePreferences']>
) => Promise<boolean>

/** The returned function resolves to whether the edit was stored, and shows a toast if not. */
export function useUpdatePreferences(): UpdatePreferences {
  const { preferenceStore } = useAccount()
  const reportSaveFailure = useReportSaveFailure()

  return async (edit) => {
    try {
      await preferenceStore.updatePreferences(edit)
      return true
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
  }
}
