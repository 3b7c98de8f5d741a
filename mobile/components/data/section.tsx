import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { SectionLabel } from './section-label'

interface SectionProps {
  label: string
  children: ReactNode
}

export function Section({ label, children }: SectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      <SectionLabel label={label} />
      {children}
    </View>
  )
}
