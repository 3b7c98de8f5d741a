import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

interface HeroCardProps {
  children: ReactNode
  className?: string
}

/** The one navy summary surface of a screen. Its text uses the `hero-*` colours. */
export function HeroCard({ children, className }: HeroCardProps): ReactElement {
  return <View className={clsx('rounded-hero bg-hero p-4', className)}>{children}</View>
}
