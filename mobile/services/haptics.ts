import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics'
import type { Haptics } from './services'

export const haptics: Haptics = {
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Medium),
  playSelection: () => void selectionAsync(),
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
}
