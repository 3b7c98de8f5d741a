import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from '@/lib/theme'
import { buildRingSegmentPaths, MARK_RING } from './ring-segments'

const VARIANTS = {
  timer: { strokeRatio: 0.056, gapDegrees: 4, fillColor: 'hero-accent', emptyOpacity: 0.16 },
  mark: { ...MARK_RING, fillColor: 'hero-foreground' },
} as const

interface SegmentedRingProps {
  size: number
  /** From 0 to 10. */
  filledCount: number
  variant?: keyof typeof VARIANTS
  /** Shown in the centre. */
  children?: ReactNode
}

/** The ten tenths of an hour, drawn for a hero surface. */
export function SegmentedRing({
  size,
  filledCount,
  variant = 'timer',
  children,
}: SegmentedRingProps): ReactElement {
  const colors = useColors()
  const { strokeRatio, gapDegrees, fillColor, emptyOpacity } = VARIANTS[variant]
  const strokeWidth = size * strokeRatio

  return (
    <View
      testID="segmented-ring"
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View aria-hidden className="absolute left-0 top-0">
        <Svg width={size} height={size}>
          {buildRingSegmentPaths({ size, strokeWidth, gapDegrees }).map((path, index) => (
            <Path
              key={path}
              d={path}
              fill="none"
              stroke={colors[index < filledCount ? fillColor : 'hero-foreground']}
              strokeOpacity={index < filledCount ? 1 : emptyOpacity}
              strokeWidth={strokeWidth}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  )
}
