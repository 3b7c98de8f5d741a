import { use, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { Action } from './action'
import { Button } from './button'
import { ButtonRow } from './button-row'
import { Sheet, type SheetProps } from './sheet'
import { SheetDismissContext } from './sheet-dismiss-context'

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'isDismissible'> {
  confirmLabel: string
  /** The sheet stays open until its owner closes it, so that a failure can be retried. */
  onConfirm(): void
  isDestructive?: boolean
  /** Also prevents dismissal, because the confirmed action cannot be cancelled. */
  isLoading?: boolean
  isConfirmDisabled?: boolean
  cancelLabel?: string
  /** A third, destructive choice, such as Discard beside Save. */
  alternative?: Action
}

export function ConfirmSheet({
  confirmLabel,
  onConfirm,
  isDestructive = false,
  isLoading,
  isConfirmDisabled,
  cancelLabel,
  alternative,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation()

  const footer = (
    <>
      {alternative && <Button {...alternative} variant="destructive" isDisabled={isLoading} />}
      <ButtonRow>
        <CancelButton label={cancelLabel ?? t('cancel')} isDisabled={isLoading} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </>
  )

  return <Sheet {...sheetProps} footer={footer} isDismissible={!isLoading} />
}

function CancelButton(props: { label: string; isDisabled?: boolean }): ReactElement {
  return <Button {...props} variant="secondary" onPress={use(SheetDismissContext)} />
}
