import fc from 'fast-check'
import { divideSeconds } from './divide-seconds'

it('divides in proportion to the weights', () => {
  expect(divideSeconds(5400, [72, 18], 6)).toEqual([4320, 1080])
})

it('divides 14 minutes on a unit boundary, so that the parts still bill 0.3 h', () => {
  expect(divideSeconds(840, [1, 1], 6)).toEqual([720, 120])
})

it('divides less than one unit by the minute', () => {
  expect(divideSeconds(240, [1, 1], 6)).toEqual([120, 120])
})

it('returns non-negative parts that add up to any total', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 600 }), { minLength: 2, maxLength: 20 })
  fc.assert(
    fc.property(
      fc.nat(100_000),
      weights,
      fc.integer({ min: 1, max: 60 }),
      (total, partWeights, unit) => {
        const parts = divideSeconds(total, partWeights, unit)
        expect(parts.reduce((sum, part) => sum + part)).toBe(total)
        expect(Math.min(...parts)).toBeGreaterThanOrEqual(0)
      },
    ),
  )
})
