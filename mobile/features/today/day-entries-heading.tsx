import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LinkButton } from '@/components/ui/link-button'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { Text } from '@/components/ui/text'
import { useIsReadOnly } from '@/features/account/account-hooks'
import { ReleaseSheet } from '@/features/entries/release/release-sheet'
import { isEditableDraft } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useReleasableCount } from './use-releasable-count'

/**
 * Counts a day's entries, and releases its valid drafts in two taps. Keep it mounted while `entries`
 * is empty, so that the summary reopens after an edit moves the last entry to another date.
 */
export function DayEntriesHeading({ entries }: { entries: readonly LocalEntry[] }): ReactElement {
  const { t } = useTranslation('today')
  const isReadOnly = useIsReadOnly()
  // The summary reopens with `draftIds`, and with `releaseIds` even if an edit changed their date.
  const [releaseIds, setReleaseIds] = useState<string[] | null>(null)
  const draftIds = entries.filter(isEditableDraft).map((entry) => entry.id)
  const releasableCount = useReleasableCount(entries)

  function getLinkLabel(): string {
    const count = draftIds.length
    if (releasableCount === 0) return t('reviewDrafts', { count })
    if (releasableCount < count) return t('releaseSomeDrafts', { releasableCount, count })
    return t('releaseDrafts', { count })
  }

  // The vertical padding contains the link's 44-point target, which the first row would cover.
  return (
    <>
      {entries.length > 0 && (
        <View className="-mt-3 flex-row flex-wrap items-center justify-between gap-x-3 pb-2.5 pt-3.5">
          <Text role="heading" aria-level={2} weight="semibold">
            {t('entryCount', { count: entries.length })}
          </Text>
          {draftIds.length > 0 && !isReadOnly && (
            <LinkButton label={getLinkLabel()} onPress={() => setReleaseIds(draftIds)} />
          )}
        </View>
      )}
      <SheetPresence>
        {releaseIds && (
          <ReleaseSheet
            entryIds={[...releaseIds, ...draftIds]}
            onClose={() => setReleaseIds(null)}
          />
        )}
      </SheetPresence>
    </>
  )
}
