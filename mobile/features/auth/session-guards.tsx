import { Redirect } from 'expo-router'
import type { ReactNode } from 'react'
import { AccountProvider } from '@/features/account/account-provider'
import { useSessionState } from './session-context'
import { UserSwitchGuard } from './user-switch-guard'

interface GuardProps {
  children: ReactNode
}

/** Renders `children` with an expired token too, so that the user can still record time. */
export function SignedInGuard({ children }: GuardProps): ReactNode {
  const state = useSessionState()
  if (state.status !== 'signedIn') return <Redirect href={state.firm ? '/sign-in' : '/connect'} />

  return (
    <AccountProvider key={state.user.id} account={state.account}>
      <UserSwitchGuard userName={state.user.name}>{children}</UserSwitchGuard>
    </AccountProvider>
  )
}

export function SignedOutGuard({ children }: GuardProps): ReactNode {
  return useSessionState().status === 'signedIn' ? <Redirect href="/" /> : children
}
