import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ErrorBanner } from '@/components/ui/error-banner'
import { useSignInState } from './session-context'

export function SignInFailureBanner(): ReactElement | null {
  const { t } = useTranslation('auth')
  const state = useSignInState()
  if (state.status !== 'failed') return null
  return <ErrorBanner message={t(`signIn.failure.${state.failure}`)} />
}
