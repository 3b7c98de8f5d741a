import { router, useIsFocused } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Section } from '@/components/data/section'
import { Banner } from '@/components/ui/banner'
import { Sheet } from '@/components/ui/sheet'
import { useIsReadOnly, useOpenEntries } from '@/features/account/account-hooks'
import { getEntryHref } from '@/features/editor/entry-routes'
import { PagedListGroup } from '@/features/entries/paged-list-group'
import { useRequirementContext } from '@/features/entries/use-requirement-context'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useRunningTimer } from '@/features/timers/use-running-timer'
import { EarlierDraftsBanner } from './earlier-drafts-banner'
import { groupByProblem, type ProblemGroup } from './needs-action'
import { NeedsActionRow } from './needs-action-row'

/** One line for everything that needs action. Fix opens a single entry, or lists several. */
export function NeedsActionBanner(): ReactElement | null {
  const entries = useOpenEntries()
  const context = useRequirementContext()
  const isReadOnly = useIsReadOnly()
  // Starting a timer from a listed entry returns to Today, where the list must not cover the timer.
  const runningTimerId = useRunningTimer()?.id
  const groups = useMemo(() => groupByProblem(entries, context), [entries, context])

  if (isReadOnly) return null
  return groups.length > 0 ? (
    <ProblemsBanner key={runningTimerId} groups={groups} />
  ) : (
    <EarlierDraftsBanner />
  )
}

function openEntry(entry: LocalEntry): void {
  router.navigate(getEntryHref(entry))
}

function ProblemsBanner({ groups }: { groups: readonly ProblemGroup[] }): ReactElement {
  const { t } = useTranslation('today')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  // The sheet is hidden while one of its entries is open, and is shown again afterwards.
  const isFocused = useIsFocused()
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
      <Sheet
        isOpen={isSheetOpen && isFocused}
        title={t('needsAction.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View className="gap-3">
          {groups.map((group) => (
            <Section
              key={group.problem}
              label={t(`needsAction.${group.problem}`, { count: group.entries.length })}
            >
              <PagedListGroup>
                {group.entries.map((entry) => (
                  <NeedsActionRow key={entry.id} entry={entry} onPress={() => openEntry(entry)} />
                ))}
              </PagedListGroup>
            </Section>
          ))}
        </View>
      </Sheet>
    </View>
  )
}
