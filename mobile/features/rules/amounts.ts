import Decimal from 'decimal.js'

// The largest product has 22 significant digits, and the default precision is 20.
const ExactDecimal = Decimal.clone({ precision: 40 })

/** Returns `quantity` × `unitRate`, half-up to two places, or null if either is missing. */
export function calculateAmount(quantity: string | null, unitRate: string | null): string | null {
  if (quantity === null || unitRate === null) return null
  return new ExactDecimal(quantity).mul(unitRate).toFixed(2, Decimal.ROUND_HALF_UP)
}
