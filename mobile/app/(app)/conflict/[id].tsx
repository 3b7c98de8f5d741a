import type { ReactElement } from 'react'
import { ConflictScreen } from '@/features/sync/conflict/conflict-screen'

export default function ConflictRoute(): ReactElement {
  return <ConflictScreen />
}
