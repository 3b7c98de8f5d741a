import { createContext, use } from 'react'
import { useObservable } from '@/lib/use-observable'
import type { SessionState, SessionStore } from './session-store'
import type { SignInFlow, SignInState } from './sign-in-flow'

export interface Auth {
  sessionStore: SessionStore
  signInFlow: SignInFlow
}

export const AuthContext = createContext<Auth | null>(null)

export function useAuth(): Auth {
  const auth = use(AuthContext)
  if (!auth) throw new Error('useAuth was called outside SessionProvider')
  return auth
}

export function useSessionState(): SessionState {
  return useObservable(useAuth().sessionStore)
}

export function useSignInState(): SignInState {
  return useObservable(useAuth().signInFlow)
}
