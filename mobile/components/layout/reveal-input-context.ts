import { createContext } from 'react'
import type { TextInput } from 'react-native'

export type RevealInput = (input: TextInput) => void

/**
 * Scrolls an input into the enclosing `FormScrollView`; null outside one. The function's identity
 * changes with the viewport's height, so an effect that calls it reruns when the keyboard opens.
 */
export const RevealInputContext = createContext<RevealInput | null>(null)
