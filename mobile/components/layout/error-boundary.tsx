import type { ErrorBoundaryProps } from 'expo-router'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useServices } from '@/services/services-context'
import { ToastProvider } from '../ui/toast'
import { FailureScreen } from './failure-screen'
import { ThemeProvider } from './theme-provider'

/** expo-router shows this in place of the root layout, providers included, when rendering throws. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation()
  const { crashReporter } = useServices()

  useEffect(() => {
    crashReporter.recordError(error)
  }, [crashReporter, error])

  return (
    <ThemeProvider>
      <ToastProvider>
        <FailureScreen title={t('crash.title')} message={t('crash.message')} onRetry={retry} />
      </ToastProvider>
    </ThemeProvider>
  )
}
