import { secondsInMinute } from 'date-fns/constants'

/**
 * Divides `totalSeconds` in proportion to `weights`; the result adds up to `totalSeconds` exactly.
 * Parts are whole rounding units where possible, with the remainder in the last one, so that
 * rounding each part bills no more than rounding the total.
 */
export function divideSeconds(
  totalSeconds: number,
  weights: readonly number[],
  roundingMinutes: number,
): number[] {
  const leadingWeights = weights.slice(0, -1)
  const unitSeconds = roundingMinutes * secondsInMinute
  const stepSeconds =
    totalSeconds > leadingWeights.length * unitSeconds ? unitSeconds : secondsInMinute
  const stepCount = Math.ceil(totalSeconds / stepSeconds)
  const totalWeight = weights.reduce((total, weight) => total + weight, 0)

  const parts: number[] = []
  let usedStepCount = 0
  for (const [index, weight] of leadingWeights.entries()) {
    const laterPartCount = leadingWeights.length - index
    const proportionalSteps = Math.max(Math.round((stepCount * weight) / totalWeight), 1)
    const steps = Math.max(
      Math.min(proportionalSteps, stepCount - usedStepCount - laterPartCount),
      0,
    )
    parts.push(steps * stepSeconds)
    usedStepCount += steps
  }
  return [...parts, totalSeconds - usedStepCount * stepSeconds]
}
