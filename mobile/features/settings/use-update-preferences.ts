import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useAccount } from '@/features/account/account-context'
import type { PreferenceStore } from '@/features/sync/preference-store'
import { useServices } from '@/services/services-context'

type UpdatePreferences = (
  ...edit: Parameters<PreferenceStore['updatePreferences']>
) => Promise<boolean>

/** The returned function resolves to whether the edit was stored, and shows a toast if not. */
export function useUpdatePreferences(): UpdatePreferences {
  const { t } = useTranslation()
  const { preferenceStore } = useAccount()
  const { crashReporter } = useServices()
  const showToast = useToast()

  return async (edit) => {
    try {
      await preferenceStore.updatePreferences(edit)
      return true
    } catch (error) {
      crashReporter.recordError(error)
      showToast({ message: t('saveFailed'), tone: 'error' })
      return false
    }
  }
}
