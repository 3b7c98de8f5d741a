import type { ReactElement } from 'react'
import { SplitScreen } from '@/features/editor/split/split-screen'

export default function SplitRoute(): ReactElement {
  return <SplitScreen />
}
