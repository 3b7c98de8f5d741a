import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { useColors, type ColorToken } from '@/lib/theme'

export type IconName = keyof typeof Ionicons.glyphMap

interface IconProps {
  name: IconName
  size?: number
  color?: ColorToken
}

/** Hidden from screen readers: the adjacent text or the enclosing control supplies the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps): ReactElement {
  const colors = useColors()
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
}
