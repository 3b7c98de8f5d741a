import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

interface HeroTotalProps {
  label: string
  value: string
  className?: string
}

/** A labelled figure inside a `HeroCard`. */
export function HeroTotal({ label, value, className }: HeroTotalProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}, ${value}`} className={className}>
      <Text variant="small" color="hero-muted">
        {label}
      </Text>
      <Text variant="title" color="hero-foreground">
        {value}
      </Text>
    </View>
  )
}
