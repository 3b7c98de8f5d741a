import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'
import { useToast } from '@/components/ui/toast'
import { useTimers } from '@/features/account/account-hooks'
import { useServices } from '@/services/services-context'
import { useAuth } from './session-context'
import { UnsyncedWorkList } from './unsynced-work-list'
import { useUnsyncedWork } from './use-unsynced-work'

interface SignOutSheetProps {
  isOpen: boolean
  onClose: () => void
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('auth')
  const { crashReporter } = useServices()
  const { sessionStore } = useAuth()
  const showToast = useToast()
  const work = useUnsyncedWork()
  const timerCount = useTimers().length
  const [isSigningOut, setIsSigningOut] = useState(false)
  const variant = work.length > 0 ? 'unsynced' : 'synced'

  async function signOut(): Promise<void> {
    setIsSigningOut(true)
    try {
      await sessionStore.signOut()
    } catch (error) {
      crashReporter.recordError(error)
      // The store reloads after a failure, which can finish the interrupted sign-out.
      if (sessionStore.getSnapshot().status === 'signedOut') return
      showToast({ message: t('signOut.failed'), tone: 'error' })
      setIsSigningOut(false)
    }
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t(`signOut.${variant}.title`)}
      description={t(`signOut.${variant}.description`)}
      confirmLabel={t(`signOut.${variant}.confirm`)}
      onConfirm={signOut}
      isLoading={isSigningOut}
      isDestructive
    >
      {work.length > 0 && <UnsyncedWorkList work={work} />}
      {timerCount > 0 && (
        <Banner tone="warning" message={t('signOut.openTimers', { count: timerCount })} />
      )}
    </ConfirmSheet>
  )
}
