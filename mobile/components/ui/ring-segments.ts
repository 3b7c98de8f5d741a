const SEGMENT_COUNT = 10

/** The ring of the brand mark, as the app and its icons draw it. */
export const MARK_RING = { strokeRatio: 0.14, gapDegrees: 5, emptyOpacity: 0.3, filledCount: 3 }

interface RingGeometry {
  size: number
  strokeWidth: number
  gapDegrees: number
}

/** Returns the SVG path of each of the ring's ten arcs, clockwise from twelve o'clock. */
export function buildRingSegmentPaths({ size, strokeWidth, gapDegrees }: RingGeometry): string[] {
  const radius = (size - strokeWidth) / 2
  const segmentDegrees = 360 / SEGMENT_COUNT

  function formatPoint(degrees: number): string {
    const radians = (degrees * Math.PI) / 180
    const x = size / 2 + radius * Math.sin(radians)
    const y = size / 2 - radius * Math.cos(radians)
    return `${x.toFixed(2)} ${y.toFixed(2)}`
  }

  return Array.from({ length: SEGMENT_COUNT }, (_, index) => {
    const start = formatPoint(index * segmentDegrees + gapDegrees / 2)
    const end = formatPoint((index + 1) * segmentDegrees - gapDegrees / 2)
    return `M ${start} A ${radius} ${radius} 0 0 1 ${end}`
  })
}
