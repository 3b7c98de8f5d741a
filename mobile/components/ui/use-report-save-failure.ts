import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/services/services-context'
import { useToast } from './toast'

/** Returns a function that reports a failed write to storage and tells the user about it. */
export function useReportSaveFailure(): (error: unknown) => void {
  const { t } = useTranslation()
  const { crashReporter } = useServices()
  const showToast = useToast()

  return useCallback(
    (error) => {
      crashReporter.recordError(error)
      showToast({ message: t('saveFailed'), tone: 'error' })
    },
    [crashReporter, showToast, t],
  )
}
