import { useState, type ComponentProps, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmSheet } from '@/components/ui/confirm-sheet'

interface FormSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'isOpen' | 'confirmLabel'
> {
  /** Called on dismissal. If it returns true, `onClose` is called only after a confirmation. */
  hasChanges(): boolean
}

/** A sheet with a Save button, open for as long as it is mounted. The caller holds the input. */
export function FormSheet({ hasChanges, onClose, ...sheetProps }: FormSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const [isDiscardOpen, setIsDiscardOpen] = useState(false)

  function requestClose(): void {
    if (hasChanges()) setIsDiscardOpen(true)
    else onClose()
  }

  return (
    <>
      <ConfirmSheet
        {...sheetProps}
        isOpen={!isDiscardOpen}
        onClose={requestClose}
        confirmLabel={t('common:save')}
      />
      <ConfirmSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={t('discard.title')}
        description={t('discard.description')}
        cancelLabel={t('discard.cancel')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        isDestructive
      />
    </>
  )
}
