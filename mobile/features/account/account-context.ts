import { createContext, use } from 'react'
import type { SecurityPolicy } from '@/features/security/security-checks'
import type { Account } from './account'

export const AccountContext = createContext<Account | null>(null)

/** The policy in force for this launch. Undefined until the firm's settings are downloaded. */
export const LaunchPolicyContext = createContext<SecurityPolicy | undefined>(undefined)

export function useAccount(): Account {
  const account = use(AccountContext)
  if (!account) throw new Error('useAccount was called outside AccountProvider')
  return account
}
