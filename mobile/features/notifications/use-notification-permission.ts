import { useQuery, useQueryClient } from '@tanstack/react-query'
import { useCallback } from 'react'
import type { NotificationPermission } from '@/services/services'
import { useServices } from '@/services/services-context'

const QUERY_KEY = ['notificationPermission']

interface NotificationPermissionControls {
  /** Undefined until it has been read. It is read again on each return to the foreground. */
  permission: NotificationPermission | undefined
  /** Shows the system prompt if the system still allows one. Never rejects. */
  requestPermission: () => Promise<void>
}

export function useNotificationPermission(): NotificationPermissionControls {
  const { notifications, crashReporter } = useServices()
  const queryClient = useQueryClient()
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
  })

  const requestPermission = useCallback(async () => {
    try {
      queryClient.setQueryData(QUERY_KEY, await notifications.requestPermission())
    } catch (error) {
      crashReporter.recordError(error)
    }
  }, [crashReporter, notifications, queryClient])

  return { permission, requestPermission }
}
