import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Field } from '@/components/ui/field'
import { SheetPresence } from '@/components/ui/sheet-presence'
import { useScopedToast } from '@/components/ui/use-scoped-toast'
import { useAccount } from '@/features/account/account-context'
import { useSettings } from '@/features/account/account-hooks'
import { useObservable } from '@/lib/use-observable'
import { AttachControls } from './attach-controls'
import { insertReceiptId } from './receipt-ids'
import { isPending, isRefused } from './receipt-status'
import { ReceiptThumbnail } from './receipt-thumbnail'
import { ReceiptViewer } from './receipt-viewer'
import type { PickerState, UpdateReceiptIds } from './use-attach-photos'

interface ReceiptsFieldProps {
  receiptIds: readonly string[]
  error: string | undefined
  isReadOnly: boolean
  isReleaseQueued: boolean
  pickerState: PickerState
  onUpdate: UpdateReceiptIds
}

export function ReceiptsField(props: ReceiptsFieldProps): ReactElement | null {
  const { receiptIds, error, isReadOnly, isReleaseQueued, pickerState, onUpdate } = props
  const { t } = useTranslation(['receipts', 'common'])
  const statusById = useObservable(useAccount().receiptStore)
  const canAttach = useSettings().receiptsEnabled && !isReadOnly
  const showToast = useScopedToast()
  const [shownId, setShownId] = useState<string>()
  if (receiptIds.length === 0 && !canAttach) return null

  const statuses = receiptIds.map((id) => statusById.get(id))
  const refusal = statuses.find(isRefused)
  const refusalCount = statuses.filter((status) => status === refusal).length
  const pendingCount = statuses.filter(isPending).length
  const isReleaseWaiting = isReleaseQueued && pendingCount > 0

  function removeReceipt(id: string): void {
    const index = receiptIds.indexOf(id)
    const restoreReceipt = (): void => onUpdate((ids) => insertReceiptId(ids, id, index))
    setShownId(undefined)
    onUpdate((ids) => ids.filter((otherId) => otherId !== id))
    showToast({
      message: t('removed'),
      action: { label: t('common:undo'), onPress: restoreReceipt },
    })
  }

  return (
    <Field
      label={t('label')}
      error={refusal ? t(`refusals.${refusal}`, { count: refusalCount }) : error}
      hint={isReleaseWaiting ? t('releaseWaiting', { count: pendingCount }) : undefined}
    >
      <View className="gap-3">
        {receiptIds.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {receiptIds.map((id, index) => (
              <ReceiptThumbnail
                key={id}
                id={id}
                receiptNumber={index + 1}
                status={statuses[index]}
                onPress={() => setShownId(id)}
              />
            ))}
          </View>
        )}
        {canAttach && (
          <AttachControls
            receiptCount={receiptIds.length}
            pickerState={pickerState}
            onUpdate={onUpdate}
          />
        )}
      </View>
      <SheetPresence>
        {shownId !== undefined && receiptIds.includes(shownId) && (
          <ReceiptViewer
            receiptIds={receiptIds}
            shownId={shownId}
            status={statusById.get(shownId)}
            onShow={setShownId}
            onRemove={isReadOnly ? undefined : () => removeReceipt(shownId)}
            onClose={() => setShownId(undefined)}
          />
        )}
      </SheetPresence>
    </Field>
  )
}
