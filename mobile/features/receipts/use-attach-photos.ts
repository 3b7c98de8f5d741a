import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useToast } from '@/components/ui/toast'
import { useAccount } from '@/features/account/account-context'
import { useServices } from '@/services/services-context'
import { collectReceiptIds } from './receipt-ids'
import { scalePhoto } from './scale-photo'

export type AttachFailure = 'cameraDenied' | 'pickerFailed' | 'photoFailed' | 'tooMany'

export type UpdateReceiptIds = (updater: (receiptIds: string[]) => string[]) => void

/** `interrupted`: the app was destroyed while this form had the camera or photo library open. */
export type PickerStatus = 'open' | 'closed' | 'interrupted'

export interface PickerState {
  status: PickerStatus
  setStatus: (status: PickerStatus) => void
}

interface AttachPhotos {
  /** The failure of the last attempt, if any. */
  failure: AttachFailure | null
  takePhoto: () => void
  choosePhotos: () => void
}

export function useAttachPhotos(
  maxCount: number,
  pickerState: PickerState,
  updateIds: UpdateReceiptIds,
): AttachPhotos {
  const { t } = useTranslation('receipts')
  const { photoPicker, crypto, crashReporter } = useServices()
  const { entryStore, receiptStore, syncEngine } = useAccount()
  const showToast = useToast()
  const [failure, setFailure] = useState<AttachFailure | null>(null)
  const isPickerOpenRef = useRef(false)

  function reportFailure(reason: AttachFailure): void {
    // The original error is not recorded, because its message can hold the photo's file name.
    crashReporter.recordError(new Error(`Attaching a receipt failed: ${reason}`))
    setFailure(reason)
  }

  async function attachPhoto(uri: string): Promise<void> {
    const id = crypto.createUuid()
    // The form gets the id first, so an expense saved while the photo is scaled still includes it.
    updateIds((ids) => [...ids, id])
    try {
      await receiptStore.addReceipt(id, () => scalePhoto(uri, photoPicker.encodeJpeg))
    } catch {
      updateIds((ids) => ids.filter((otherId) => otherId !== id))
      reportFailure('photoFailed')
      // A save closes the editor, which would have shown `failure`.
      if (collectReceiptIds(entryStore.getSnapshot()).has(id)) {
        showToast({ message: t('failedAfterSave'), tone: 'error' })
      }
    }
    void syncEngine.requestSync()
  }

  function attachPhotos(uris: string[]): void {
    // The picker of older Android versions ignores the selection limit.
    if (uris.length > maxCount) setFailure('tooMany')
    for (const uri of uris.slice(0, maxCount)) void attachPhoto(uri)
  }

  async function runPicker(pickPhotos: () => Promise<string[]>): Promise<void> {
    if (isPickerOpenRef.current) return
    isPickerOpenRef.current = true
    pickerState.setStatus('open')
    setFailure(null)
    try {
      attachPhotos(await pickPhotos())
    } catch {
      reportFailure('pickerFailed')
    }
    isPickerOpenRef.current = false
    pickerState.setStatus('closed')
  }

  async function openCamera(): Promise<string[]> {
    if (await photoPicker.requestCameraPermission()) return photoPicker.takePhoto()
    setFailure('cameraDenied')
    return []
  }

  const recoverPhotos = useEffectEvent(() => {
    if (pickerState.status !== 'interrupted') return
    void photoPicker
      .recoverPhotos()
      .then(
        (uris) => (uris.length > 0 ? attachPhotos(uris) : setFailure('pickerFailed')),
        () => reportFailure('pickerFailed'),
      )
      .finally(() => pickerState.setStatus('closed'))
  })
  useEffect(() => recoverPhotos(), [])

  return {
    failure,
    takePhoto: () => void runPicker(openCamera),
    choosePhotos: () => void runPicker(() => photoPicker.choosePhotos(maxCount)),
  }
}
