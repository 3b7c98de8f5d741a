import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { ErrorBanner } from '@/components/ui/error-banner'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useAuth, useSessionState, useSignInState } from '@/features/auth/session-context'
import { SignInFailureBanner } from '@/features/auth/sign-in-failure-banner'
import { isSignInPending } from '@/features/auth/sign-in-flow'
import { SignOutSheet } from '@/features/auth/sign-out-sheet'
import type { DownloadProgress } from '@/features/codes/code-store'
import { useObservable } from '@/lib/use-observable'
import { useAccount } from './account-context'
import { useSyncStatus } from './account-hooks'
import { getSyncProblem } from './sync-problem'

export function FirstDownloadScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common'])
  const { firmId, codeStore, syncEngine } = useAccount()
  const { signInFlow } = useAuth()
  const firmName = useSessionState().firm?.firmName
  const isSigningIn = isSignInPending(useSignInState())
  const status = useSyncStatus()
  const progress = useObservable(codeStore.downloadProgress)
  const [isRetryRequested, setIsRetryRequested] = useState(false)
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)
  // An automatic retry leaves the failure and its buttons on screen until rows arrive.
  const problem = isRetryRequested || progress ? null : getSyncProblem(status)

  async function retryDownload(): Promise<void> {
    setIsRetryRequested(true)
    await syncEngine.requestSync()
    setIsRetryRequested(false)
  }

  const recoveryAction =
    problem === 'unauthorized'
      ? {
          label: t('auth:signIn.action'),
          isLoading: isSigningIn,
          onPress: () => signInFlow.signIn(firmId),
        }
      : { label: t('common:retry'), onPress: retryDownload }

  return (
    <Screen
      footer={
        problem && (
          <ButtonRow>
            <Button
              label={t('auth:signOut.action')}
              variant="secondary"
              onPress={() => setIsSignOutOpen(true)}
            />
            <Button {...recoveryAction} />
          </ButtonRow>
        )
      }
    >
      <Intro
        graphic={<BrandMark />}
        title={t('download.title')}
        message={t('download.message', { firmName })}
      />
      {problem ? (
        <ErrorBanner message={t(`download.failure.${problem}`)} />
      ) : (
        <DownloadProgressBar progress={progress} />
      )}
      {problem === 'unauthorized' && <SignInFailureBanner />}
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  )
}

function DownloadProgressBar({ progress }: { progress: DownloadProgress | null }): ReactElement {
  const { t } = useTranslation('account')
  const fraction = progress?.totalCount ? progress.receivedCount / progress.totalCount : 0

  return (
    <View className="gap-2.5 px-2">
      <ProgressBar progress={fraction} label={t('download.progressLabel')} />
      <Text variant="small" color="muted" className="text-center">
        {progress ? t('download.progress', { ...progress }) : t('download.starting')}
      </Text>
    </View>
  )
}
