import { router } from 'expo-router'
import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { RowAction } from '@/components/ui/action'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { getDuplicateHref } from '@/features/editor/entry-routes'
import { useDeleteEntry } from '@/features/editor/use-delete-entry'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useTimerActions } from '@/features/timers/use-timer-actions'
import { ReleaseSheet } from '../release/release-sheet'
import { useWithdrawRelease } from '../use-withdraw-release'
import type { EntryActionName } from './action-names'
import { EntryActionsContext } from './entry-actions-context'
import { EntryMenu } from './entry-menu'

const ACTION_ICONS = {
  release: 'paper-plane-outline',
  undoRelease: 'arrow-undo-outline',
  continue: 'play-forward-outline',
  startTimer: 'play-outline',
  duplicate: 'copy-outline',
  delete: 'trash-outline',
} as const

interface EntryActionsProviderProps {
  /** Brings the timer that a row action started into view. */
  onTimerStart(): void
  children: ReactNode
}

/** Runs the row actions of a list. Their sheets are outside the rows, which the list recycles. */
export function EntryActionsProvider({
  onTimerStart,
  children,
}: EntryActionsProviderProps): ReactElement {
  const { t } = useTranslation(['entries', 'common'])
  const { continueDraft, startTimerFromEntry } = useTimerActions()
  const deleteEntry = useDeleteEntry()
  const withdrawRelease = useWithdrawRelease()
  const [menuEntry, setMenuEntry] = useState<LocalEntry | null>(null)
  const [releaseIds, setReleaseIds] = useState<string[] | null>(null)

  const handlers: Record<EntryActionName, (entry: LocalEntry) => void> = {
    release: (entry) => setReleaseIds([entry.id]),
    undoRelease: withdrawRelease,
    continue: (entry) => entry.kind === 'time' && revealTimer(continueDraft(entry)),
    startTimer: (entry) => revealTimer(startTimerFromEntry(entry)),
    duplicate: (entry) => router.push(getDuplicateHref(entry)),
    delete: deleteEntry,
  }

  async function revealTimer(isStarted: Promise<boolean>): Promise<void> {
    if (await isStarted) onTimerStart()
  }

  function createAction(name: EntryActionName, entry: LocalEntry): RowAction {
    return {
      label: t(`actions.${name}`),
      icon: ACTION_ICONS[name],
      hint:
        name === 'continue' || name === 'startTimer' ? t(`common:actionHints.${name}`) : undefined,
      isDestructive: name === 'delete',
      onPress: () => handlers[name](entry),
    }
  }

  return (
    <EntryActionsContext value={{ createAction, openMenu: setMenuEntry }}>
      {children}
      <SheetPresence>
        {menuEntry && <EntryMenu initialEntry={menuEntry} onClose={() => setMenuEntry(null)} />}
      </SheetPresence>
      <SheetPresence>
        {releaseIds && <ReleaseSheet entryIds={releaseIds} onClose={() => setReleaseIds(null)} />}
      </SheetPresence>
    </EntryActionsContext>
  )
}
