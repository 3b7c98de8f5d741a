import type { ReactElement } from 'react'
import { Banner, type BannerProps } from './banner'
import { useAnnouncement } from './use-announcement'

/** Shows and announces the failure of an action that the user is waiting for. */
export function ErrorBanner(props: Pick<BannerProps, 'icon' | 'message' | 'action'>): ReactElement {
  useAnnouncement(props.message)
  return <Banner {...props} tone="destructive" />
}
