import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useIsCompact } from '@/lib/use-is-compact'
import { Text } from '../ui/text'

interface IntroProps {
  graphic: ReactNode
  title: string
  message: string
}

/** The centred opening of a screen that has no header. */
export function Intro({ graphic, title, message }: IntroProps): ReactElement {
  const isCompact = useIsCompact()

  return (
    <View className={clsx('gap-1.5 px-2 pb-3', isCompact ? 'pt-4' : 'pt-12')}>
      <View className="mb-2.5 items-center">{graphic}</View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="text-center">
        {message}
      </Text>
    </View>
  )
}
