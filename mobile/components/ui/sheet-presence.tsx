import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { createObservable } from '@/lib/observable'

/** True while the enclosing sheet is rendered only so that it can slide out. */
export const SheetClosedContext = createContext(false)

const removalRequestCount = createObservable(0)

/** Unmounts every sheet that its owner has closed. */
export function removeClosedSheets(): void {
  removalRequestCount.setSnapshot(removalRequestCount.getSnapshot() + 1)
}

/** Wraps a conditionally rendered sheet, and keeps it mounted until it has slid out. */
export function SheetPresence({ children }: { children: ReactNode }): ReactElement {
  const isClosed = use(SheetClosedContext) || !children
  const [lastChildren, setLastChildren] = useState<ReactNode>(null)
  if (children && children !== lastChildren) setLastChildren(children)

  useEffect(() => removalRequestCount.subscribe(() => setLastChildren(null)), [])

  return <SheetClosedContext value={isClosed}>{lastChildren}</SheetClosedContext>
}
