import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Intro } from '@/components/layout/intro'
import { Screen } from '@/components/layout/screen'
import { Banner } from '@/components/ui/banner'
import { BrandMark } from '@/components/ui/brand-mark'
import { Button } from '@/components/ui/button'
import { ButtonRow } from '@/components/ui/button-row'
import { ProgressBar } from '@/components/ui/progress-bar'
import { Text } from '@/components/ui/text'
import { useAuth, useSessionState } from '@/features/auth/session-context'
import { SignInFailureBanner } from '@/features/auth/sign-in-failure-banner'
import { SignOutSheet } from '@/features/auth/sign-out-sheet'
import { useObservable } from '@/lib/use-observable'
import { useAccount } from './account-context'
import { useSyncStatus } from './account-hooks'
import { getSyncProblem } from './sync-problem'

export function FirstDownloadScreen(): ReactElement {
  const { t } = useTranslation(['account', 'auth', 'common'])
  const { firmId, syncEngine } = useAccount()
  const { signInFlow } = useAuth()
  const firmName = useSessionState().firm?.firmName
  const status = useSyncStatus()
  const problem = status.isSyncing ? null : getSyncProblem(status)
  const [isSignOutOpen, setIsSignOutOpen] = useState(false)

  const recoveryAction =
    problem === 'unauthorized'
      ? { label: t('auth:signIn.action'), onPress: () => signInFlow.signIn(firmId) }
      : { label: t('common:retry'), onPress: syncEngine.requestSync }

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
        graphic={<BrandMark size={88} />}
        title={t('download.title')}
        message={t('download.message', { firmName })}
      />
      {problem ? (
        <Banner tone="destructive" message={t(`download.failure.${problem}`)} />
      ) : (
        <DownloadProgress />
      )}
      {problem === 'unauthorized' && <SignInFailureBanner />}
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  )
}

function DownloadProgress(): ReactElement {
  const { t } = useTranslation('account')
  const progress = useObservable(useAccount().codeStore.downloadProgress)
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
