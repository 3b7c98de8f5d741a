import { router } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useIsReadOnly, useOpenEntries } from '@/features/account/account-hooks'
import { getEntryHref } from '@/features/editor/entry-routes'
import { useRequirementContext } from '@/features/entries/use-requirement-context'
import type { LocalEntry } from '@/features/sync/local-entry'
import { EarlierDraftsBanner } from './earlier-drafts-banner'
import { groupByProblem, type ProblemGroup } from './needs-action'
import { NeedsActionSheet } from './needs-action-sheet'

/** One line for everything that needs action. Fix opens a single entry, or lists several. */
export function NeedsActionBanner(): ReactElement | null {
  const entries = useOpenEntries()
  const context = useRequirementContext()
  const isReadOnly = useIsReadOnly()
  const groups = useMemo(() => groupByProblem(entries, context), [entries, context])

  if (isReadOnly) return null
  return groups.length > 0 ? <ProblemsBanner groups={groups} /> : <EarlierDraftsBanner />
}

function openEntry(entry: LocalEntry): void {
  router.navigate(getEntryHref(entry))
}

function ProblemsBanner({ groups }: { groups: readonly ProblemGroup[] }): ReactElement {
  const { t } = useTranslation('today')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const entries = groups.flatMap((group) => group.entries)
  const onlyProblem = groups.length === 1 ? groups[0]?.problem : undefined
  const onlyEntry = entries.length === 1 ? entries[0] : undefined
  const hasFailure = groups.some(
    ({ problem }) => problem !== 'incomplete' && problem !== 'additionalTime',
  )

  return (
    <View>
      <Banner
        tone={hasFailure ? 'destructive' : 'warning'}
        message={t(`needsAction.${onlyProblem ?? 'mixed'}`, { count: entries.length })}
        action={{
          label: t('needsAction.fix'),
          onPress: () => (onlyEntry ? openEntry(onlyEntry) : setIsSheetOpen(true)),
        }}
      />
      <SheetPresence>
        {isSheetOpen && (
          <NeedsActionSheet
            groups={groups}
            onOpenEntry={openEntry}
            onClose={() => setIsSheetOpen(false)}
          />
        )}
      </SheetPresence>
    </View>
  )
}
