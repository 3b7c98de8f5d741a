import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useReportSaveFailure } from '@/components/ui/use-report-save-failure'
import { useAccount } from '@/features/account/account-context'
import { useIsReadOnly } from '@/features/account/account-hooks'
import type { SyncedPreferences } from '@/features/sync/synced-preferences'

type UpdatePreferences = (
  ...edit: Parameters<SyncedPreferences['updatePreferences']>
) => Promise<boolean>

/** The returned function resolves to whether the edit was stored, and shows a toast if not. */
export function useUpdatePreferences(): UpdatePreferences {
  const { t } = useTranslation('settings')
  const { syncedPreferences } = useAccount()
  const isReadOnly = useIsReadOnly()
  const showToast = useToast()
  const reportSaveFailure = useReportSaveFailure()

  return async (edit) => {
    // The licence can lapse while a sheet that edits a preference is open.
    if (isReadOnly) {
      showToast({ message: t('readOnly'), tone: 'error' })
      return false
    }
    try {
      await syncedPreferences.updatePreferences(edit)
      return true
    } catch (error) {
      reportSaveFailure(error)
      return false
    }
  }
}
