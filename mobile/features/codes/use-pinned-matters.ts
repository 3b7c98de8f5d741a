import type { PinnedMatter } from '@tenths/api-client'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { usePreferences } from '@/features/account/account-hooks'
import { useUpdatePreferences } from '@/features/settings/use-update-preferences'
import { useServices } from '@/services/services-context'
import { listOpenPins, MAX_PINNED_MATTER_COUNT, togglePin } from './pins'
import { useCodes } from './use-codes'

interface PinnedMattersState {
  pinnedMatters: PinnedMatter[]
  togglePinnedMatter(matter: PinnedMatter): Promise<void>
}

export function usePinnedMatters(): PinnedMattersState {
  const { t } = useTranslation('codes')
  const showToast = useToast()
  const { haptics } = useServices()
  const updatePreferences = useUpdatePreferences()
  const storedPins = usePreferences().pinnedMatters
  const codes = useCodes()
  const pinnedMatters = useMemo(() => listOpenPins(storedPins, codes), [storedPins, codes])

  async function togglePinnedMatter(matter: PinnedMatter): Promise<void> {
    if (togglePin(pinnedMatters, matter) === pinnedMatters) {
      showToast({
        message: t('matter.pinLimit', { limit: MAX_PINNED_MATTER_COUNT }),
        tone: 'error',
      })
      return
    }
    haptics.playSelection()
    // A closed matter's pin is dropped here, because no screen offers to unpin it.
    await updatePreferences((preferences) => ({
      pinnedMatters: togglePin(listOpenPins(preferences.pinnedMatters, codes), matter),
    }))
  }

  return { pinnedMatters, togglePinnedMatter }
}
