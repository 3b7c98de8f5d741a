import { createContext, use } from 'react'
import type { Account } from './account'

export const AccountContext = createContext<Account | null>(null)

/** Whether the first sync since `AccountProvider` mounted has ended, successfully or not. */
export const LaunchSyncContext = createContext(false)

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('useAccount was called outside AccountProvider')
  return account
}
