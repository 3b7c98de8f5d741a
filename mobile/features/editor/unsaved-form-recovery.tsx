import { usePathname, useRouter } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useAccount } from '@/features/account/account-context'
import { getEditorHref } from './entry-routes'

/** At launch, reopens each editor that held unsaved input when the app was killed. */
export function UnsavedFormRecovery(): null {
  const { unsavedFormStore } = useAccount()
  const router = useRouter()
  const pathname = usePathname()

  const reopenEditors = useEffectEvent(() => {
    for (const [index, { values }] of unsavedFormStore.listForms().entries()) {
      const href = getEditorHref(values)
      if (index === 0 && pathname === `/${values.kind}/new`) router.replace(href)
      else if (pathname !== href) router.push(href)
    }
  })

  useEffect(() => reopenEditors(), [])
  return null
}
