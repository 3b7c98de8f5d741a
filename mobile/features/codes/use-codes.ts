import { useAccount } from '@/features/account/account-context'
import { useObservable } from '@/lib/use-observable'
import type { Codes } from './code-store'

export function useCodes(): Codes {
  return useObservable(useAccount().codeStore)
}
