import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAnnouncement } from '@/components/ui/use-announcement'
import { useSignInState } from './session-context'

export function SignInFailureBanner(): ReactElement | null {
  const { t } = useTranslation('auth')
  const state = useSignInState()
  const message = state.status === 'failed' ? t(`signIn.failure.${state.failure}`) : undefined
  useAnnouncement(message)

  return message ? <Banner tone="destructive" message={message} /> : null
}
