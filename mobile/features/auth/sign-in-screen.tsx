import { Redirect, router } from 'expo-router'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { FirmCard } from './firm-card'
import { useAuth, useSessionState, useSignInState } from './session-context'
import { SignInFailureBanner } from './sign-in-failure-banner'
import { isSignInPending } from './sign-in-flow'

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth')
  const { signInFlow } = useAuth()
  const { firm } = useSessionState()
  const isPending = isSignInPending(useSignInState())
  if (!firm) return <Redirect href="/connect" />

  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            label={t('signIn.changeFirm')}
            variant="secondary"
            isDisabled={isPending}
            onPress={() => router.dismissTo('/connect')}
          />
          <Button
            label={t('signIn.action')}
            isLoading={isPending}
            onPress={() => signInFlow.signIn(firm.firmId)}
          />
        </ButtonRow>
      }
    >
      <Intro graphic={<BrandMark />} title={t('signIn.title')} message={t('signIn.message')} />
      <FirmCard firmName={firm.firmName} subtitle={firm.firmId} />
      <SignInFailureBanner />
    </Screen>
  )
}
