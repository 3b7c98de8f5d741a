import type { AccessibilityState } from 'react-native'

interface SelectionProps {
  accessibilityState: AccessibilityState
  'aria-pressed': boolean | undefined
}

/**
 * Returns the accessibility props of a toggle button. VoiceOver and TalkBack call the state
 * "selected"; ARIA does not allow `aria-selected` on a button and calls it "pressed".
 */
export function getSelectionProps(isSelected: boolean | undefined): SelectionProps {
  return { accessibilityState: { selected: isSelected }, 'aria-pressed': isSelected }
}
