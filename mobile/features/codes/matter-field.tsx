import type { PinnedMatter } from '@tenths/api-client'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { PickerField } from '@/components/ui/picker-field'
import { Sheet } from '@/components/ui/sheet'
import { useToast } from '@/components/ui/toast'
import { useTimerActions } from '@/features/timers/use-timer-actions'
import type { CodeFieldProps } from './code-field-props'
import { MatterSearch } from './picker/matter-search'
import { useCodes } from './use-codes'

interface MatterFieldProps extends CodeFieldProps {
  /** The search starts filtered to this client. */
  clientId: string | null
  /** Replaces the play button's default action, which switches to a timer on that matter. */
  onStartTimer?(matter: PinnedMatter): void
}

export function MatterField({
  value,
  onChange,
  labels,
  clientId,
  onStartTimer,
  ...fieldProps
}: MatterFieldProps): ReactElement {
  const { t } = useTranslation(['codes', 'timers'])
  const showToast = useToast()
  const { switchToMatter } = useTimerActions()
  const matter = useCodes().getMatter(value)
  const [isOpen, setIsOpen] = useState(false)

  function selectMatter(matterId: string): void {
    setIsOpen(false)
    onChange(matterId)
  }

  async function startTimer(timedMatter: PinnedMatter): Promise<void> {
    setIsOpen(false)
    if (onStartTimer) return onStartTimer(timedMatter)
    if (await switchToMatter(timedMatter)) {
      showToast({ message: t('timers:started', { name: timedMatter.labels.matterName }) })
    }
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        label={t('matter.label')}
        value={value && (matter?.name ?? labels?.matterName)}
        detail={value && (matter?.number ?? labels?.matterNumber)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('matter.title')} size="full">
        <MatterSearch
          initialClientId={clientId}
          selectedId={value}
          onSelect={selectMatter}
          onStartTimer={startTimer}
        />
      </Sheet>
    </>
  )
}
