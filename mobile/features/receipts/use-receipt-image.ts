import { useQuery } from '@tanstack/react-query'
import { isRefusal } from '@tenths/api-client'
import { useAccount } from '@/features/account/account-context'
import { useObservable } from '@/lib/use-observable'

export type ReceiptImage =
  | { state: 'loading' }
  | { state: 'unreadable' }
  | { state: 'loaded'; uri: string }
  | { state: 'missing' | 'failed'; retry: () => void }

/** Reads the phone's copy of a receipt, or else downloads it. */
export function useReceiptImage(id: string): ReceiptImage {
  const { api, receiptStore } = useAccount()
  const status = useObservable(receiptStore).get(id)
  const { data, error, refetch } = useQuery({
    queryKey: ['receipt', id],
    async queryFn() {
      const image = await receiptStore.readImage(id)
      // The app was killed during scaling. The uploader detects that only for a saved entry.
      if (image === '') {
        receiptStore.setStatus(id, 'unreadable')
        return null
      }
      return image ? `data:image/jpeg;base64,${image}` : api.downloadReceipt(id)
    },
    enabled: status !== 'preparing',
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  })

  if (data) return { state: 'loaded', uri: data }
  if (status === 'unreadable') return { state: 'unreadable' }
  if (!error) return { state: 'loading' }
  return {
    state: isRefusal(error, 'not_found') ? 'missing' : 'failed',
    retry: () => void refetch(),
  }
}
