import { buildExpenseInput, buildTimeInput } from '@/test/builders'
import { calculateTotals, sumMinutesByDate } from './entry-totals'

describe('calculateTotals', () => {
  it('separates billable time, non-billable time and expenses', () => {
    const totals = calculateTotals([
      buildTimeInput({ durationMinutes: 45 }),
      buildTimeInput({ durationMinutes: 360 }),
      buildTimeInput({ durationMinutes: 60, billable: false }),
      buildExpenseInput({ quantity: '3', unitRate: '12.50' }),
    ])
    expect(totals).toEqual({ billableMinutes: 405, nonBillableMinutes: 60, expenseAmount: '37.50' })
  })

  it('sums the rounded amounts that the rows show', () => {
    const mileage = buildExpenseInput({ quantity: '7', unitRate: '0.655' })
    expect(calculateTotals([mileage, mileage]).expenseAmount).toBe('9.18')
  })

  it('counts drafts without hours or a rate as zero', () => {
    const totals = calculateTotals([
      buildTimeInput({ durationMinutes: null }),
      buildExpenseInput({ unitRate: null }),
    ])
    expect(totals).toEqual({ billableMinutes: 0, nonBillableMinutes: 0, expenseAmount: '0.00' })
  })
})

describe('sumMinutesByDate', () => {
  it('sums the time entries of each date', () => {
    const minutesByDate = sumMinutesByDate([
      buildTimeInput({ date: '2027-01-21', durationMinutes: 10 }),
      buildTimeInput({ date: '2027-01-22', durationMinutes: 30 }),
      buildTimeInput({ date: '2027-01-21', durationMinutes: 10 }),
      buildExpenseInput({ date: '2027-01-20' }),
    ])
    expect(Object.fromEntries(minutesByDate)).toEqual({ '2027-01-21': 20, '2027-01-22': 30 })
  })
})
