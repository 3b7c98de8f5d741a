import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useAuth } from '@/features/auth/session-context'
import { SignInFailureBanner } from '@/features/auth/sign-in-failure-banner'
import { DelayedReceiptsBanner } from '@/features/receipts/delayed-receipts-banner'
import { useAccount } from './account-context'
import { useSyncStatus } from './account-hooks'
import { getSyncProblem } from './sync-problem'

/** Renders a fragment, so the parent's gap separates the banners. */
export function StatusBanners(): ReactElement {
  const { t } = useTranslation(['account', 'common'])
  const { firmId, syncEngine } = useAccount()
  const { signInFlow } = useAuth()
  const status = useSyncStatus()
  const problem = getSyncProblem(status)
  // A conflict waits for the user's choice, not for a connection.
  const count = status.unsyncedEntryCount - status.conflictCount

  return (
    <>
      {status.isLicenceLapsed && (
        <Banner
          tone="warning"
          icon="lock-closed-outline"
          title={t('readOnly.title')}
          message={t('readOnly.message', { count })}
        />
      )}
      {problem === 'unauthorized' && (
        <>
          <Banner
            tone="warning"
            icon="log-in-outline"
            title={t('sessionExpired.title')}
            message={t('sessionExpired.message', { count })}
            action={{ label: t('sessionExpired.action'), onPress: () => signInFlow.signIn(firmId) }}
          />
          <SignInFailureBanner />
        </>
      )}
      {problem === 'offline' && (
        <Banner
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message', { count })}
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
