import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAuth, useSignInState } from '@/features/auth/session-context'
import { SignInFailureBanner } from '@/features/auth/sign-in-failure-banner'
import { DelayedReceiptsBanner } from '@/features/receipts/delayed-receipts-banner'
import { useAccount } from './account-context'
import { useSyncStatus } from './account-hooks'
import { getSyncProblem } from './sync-problem'

/** Renders a fragment, so the parent's gap separates the banners. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation(['account', 'common'])
  const { syncEngine } = useAccount()
  const status = useSyncStatus()
  const problem = getSyncProblem(status)
  // A conflict waits for the user's choice, not for a connection.
  const pendingEntryCount = status.unsyncedEntryCount - status.conflictCount

  return (
    <>
      {status.isLicenceLapsed && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title={t('readOnly.title')}
          message={t('readOnly.message', { count: pendingEntryCount })}
        />
      )}
      {problem === 'unauthorized' && <SessionExpiredBanner pendingEntryCount={pendingEntryCount} />}
      {problem === 'offline' && (
        <Banner
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message', { count: pendingEntryCount })}
        />
      )}
      {problem === 'failed' && (
        <Banner
          tone="warning"
          title={t('syncFailed.title')}
          message={t('syncFailed.message')}
          action={{ label: t('common:retry'), onPress: syncEngine.requestSync }}
        />
      )}
      {!problem && !status.isLicenceLapsed && <DelayedReceiptsBanner />}
      {status.unreadableEntryCount > 0 && (
        <Banner
          tone="destructive"
          title={t('unreadable.title', { count: status.unreadableEntryCount })}
          message={t('unreadable.message')}
        />
      )}
    </>
  )
}

function SessionExpiredBanner({ pendingEntryCount }: { pendingEntryCount: number }): ReactElement {
  const { t } = useTranslation('account')
  const { firmId } = useAccount()
  const { signInFlow } = useAuth()
  const isExchanging = useSignInState().status === 'exchanging'
  const signInAction = {
    label: t('sessionExpired.action'),
    onPress: () => signInFlow.signIn(firmId),
  }

  return (
    <>
      <Banner
        tone={isExchanging ? 'neutral' : 'warning'}
        icon="log-in-outline"
        title={t(isExchanging ? 'sessionExpired.signingIn' : 'sessionExpired.title')}
        message={t('sessionExpired.message', { count: pendingEntryCount })}
        action={isExchanging ? undefined : signInAction}
      />
      <SignInFailureBanner />
    </>
  )
}
