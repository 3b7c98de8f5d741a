import { buildTimeInput } from '../../builders'
import type { EntryRow } from '../support/rows'
import { createExpectedState, getHistory } from './expected-state'
import { checkNoDuplicates } from './invariants'

const OFFER = buildTimeInput({ id: 'offer' })

function buildRow(overrides: Partial<EntryRow> = {}): EntryRow {
  return { ...OFFER, version: 1, status: 'draft', releaseCount: 0, violationCount: 0, ...overrides }
}

test.each([
  ['no other entry', []],
  ["the timer's entry", [buildRow({ id: 'timer', timerId: 'timer' })]],
])('a copy of a lengthened offer that equals %s is a duplicate', (_description, otherRows) => {
  const expectedState = createExpectedState()
  expectedState.startedTimerIds.add('timer')
  getHistory(expectedState, OFFER).lengthenedOfferIds.add(OFFER.id)
  const rows = [buildRow(), buildRow({ id: 'copy' }), ...otherRows]

  expect(() => checkNoDuplicates({ expectedState }, rows)).toThrow('duplicate entries')
})
