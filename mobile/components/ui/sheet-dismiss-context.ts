import { createContext } from 'react'

/** Slides the enclosing sheet out, then calls its `onClose`. */
export const SheetDismissContext = createContext<() => void>(() => {
  throw new Error('SheetDismissContext has no provider: render the component inside a Sheet')
})
