import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Banner } from '@/components/ui/banner'
import { useRefusalMessage } from '@/features/entries/use-refusal-message'
import { useWithdrawRelease } from '@/features/entries/use-withdraw-release'
import { isFromLongTimer } from '@/features/rules/entry-state'
import type { LocalEntry } from '@/features/sync/local-entry'
import { useEditor, useFormSelector } from './editor-context'
import type { EditorMode } from './editor-mode'

interface EditorNoticeProps {
  mode: EditorMode
  isOutdated: boolean
  /** Whether the form holds input from before the app was killed. */
  isRestored: boolean
  onLoadEntry: (entry: LocalEntry) => void
  onOpenConflict: () => void
}

/** Shows why the entry is read-only or out of date, and otherwise what to check before a release. */
export function EditorNotice({
  mode,
  isOutdated,
  isRestored,
  onLoadEntry,
  onOpenConflict,
}: EditorNoticeProps): ReactElement | null {
  const { t } = useTranslation('editor', { keyPrefix: 'notices' })
  const { entry } = useEditor()

  if (mode === 'detached') {
    return <Banner tone="warning" message={t(entry ? 'releasedElsewhere' : 'deletedElsewhere')} />
  }
  if (mode === 'unlicensed')
    return <Banner tone="warning" icon="lock-closed-outline" message={t('unlicensed')} />
  if (entry?.conflict) {
    const action = { label: t('compare'), onPress: onOpenConflict }
    return <Banner tone="warning" message={t('conflict')} action={action} />
  }
  if (entry?.isQueued) return <QueuedNotice entry={entry} />
  if (mode === 'locked') return <Banner icon="lock-closed-outline" message={t('released')} />
  if (entry && isOutdated) {
    const action = { label: t('loadLatest'), onPress: () => onLoadEntry(entry) }
    return <Banner tone="warning" message={t('changed')} action={action} />
  }
  return (
    <>
      {entry && <RefusalNotice entry={entry} />}
      {entry && <RejectionNotice entry={entry} />}
      {isRestored && <Banner icon="refresh-outline" message={t('restored')} />}
      {entry && isFromLongTimer(entry) && <Banner tone="warning" message={t('longTimer')} />}
    </>
  )
}

/** Shows why the server refused the release of `entry`. */
function RefusalNotice({ entry }: { entry: LocalEntry }): ReactElement | null {
  const { t } = useTranslation('editor', { keyPrefix: 'notices' })
  const matterId = useFormSelector((values) => values.matterId)
  const getRefusalMessage = useRefusalMessage()

  // With another matter chosen, "This matter is closed" would read as a statement about that one.
  if (entry.matterId !== matterId || entry.violations.length === 0) return null
  return <Banner tone="destructive" title={t('refusedTitle')} message={getRefusalMessage(entry)} />
}

function RejectionNotice({ entry }: { entry: LocalEntry }): ReactElement | null {
  const { t } = useTranslation('editor', { keyPrefix: 'notices' })
  if (entry.status !== 'rejected' && !entry.rejectReason) return null
  const message = entry.rejectReason ?? t('rejectedWithoutReason')
  return <Banner tone="destructive" title={t('rejectedTitle')} message={message} />
}

function QueuedNotice({ entry }: { entry: LocalEntry }): ReactElement {
  const { t } = useTranslation(['editor', 'entries'])
  const withdrawRelease = useWithdrawRelease()
  const action = {
    label: t('entries:actions.undoRelease'),
    onPress: () => void withdrawRelease(entry),
  }

  return (
    <Banner
      icon="cloud-upload-outline"
      message={t(entry.canWithdrawRelease ? 'notices.queued' : 'notices.sent')}
      action={entry.canWithdrawRelease ? action : undefined}
    />
  )
}
