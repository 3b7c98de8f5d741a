import { buildExpenseInput, buildServerTimeEntry } from '@/test/builders'
import { advanceBaseVersion, hasSameContent, replaceServerRow } from './entry-record'

test("a base version does not advance past another phone's write", () => {
  expect(advanceBaseVersion(1, { first: 2, last: 3 })).toBe(1)
})

test('a release clears draftRejectReason', () => {
  const record = { id: 'entry-1', draftRejectReason: 'Name the subject' }

  const released = replaceServerRow(record, buildServerTimeEntry({ status: 'released' }))

  expect(released.draftRejectReason).toBeUndefined()
})

test('a unit rate that the server reformatted is the same content', () => {
  const expense = buildExpenseInput({ unitRate: '12.50' })

  expect(hasSameContent(expense, { ...expense, unitRate: '12.5' })).toBe(true)
})

test('an empty unit rate differs from a rate of zero', () => {
  const expense = buildExpenseInput({ unitRate: null })

  expect(hasSameContent(expense, { ...expense, unitRate: '0' })).toBe(false)
})

test('an offer that an older app accepted without a timerId is the same content', () => {
  const offer = buildServerTimeEntry({ id: 'offer-1', timerId: 'offer-1' })

  expect(hasSameContent(offer, { ...offer, timerId: null })).toBe(true)
})

test('the copy of an offer that was deleted twice is the same content as a new offer', () => {
  const id = 'a96beeff-3985-4725-8ae2-01a33d0d9f82'
  const offer = buildServerTimeEntry({ id, timerId: id })
  const copy = { ...offer, timerId: 'a96beeff-3985-4725-8ae2-01a33d0d9f80' }

  expect(hasSameContent(offer, copy)).toBe(true)
})
