import { buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { findLastUsedValues, findRecentTexts } from './last-used'

it('takes the codes of the matter’s newest time entry', () => {
  const entries = [
    buildLocalTimeEntry({ taskId: 'older', createdAt: '2027-01-20T10:00:00Z' }),
    buildLocalTimeEntry({ taskId: 'newer', createdAt: '2027-01-21T10:00:00Z' }),
    buildLocalTimeEntry({ taskId: 'unrelated', matterId: 'matter-2' }),
    buildLocalExpenseEntry(),
  ]

  expect(findLastUsedValues(entries, 'matter-1')?.taskId).toBe('newer')
})

it('lists each recent narrative once, newest first', () => {
  const entries = [
    buildLocalTimeEntry({ narrative: 'Draft brief', createdAt: '2027-01-19T10:00:00Z' }),
    buildLocalTimeEntry({ narrative: 'Draft brief', createdAt: '2027-01-20T10:00:00Z' }),
    buildLocalTimeEntry({ narrative: 'Revise brief', createdAt: '2027-01-21T10:00:00Z' }),
  ]

  expect(findRecentTexts(entries, 'matter-1', 'time')).toEqual(['Revise brief', 'Draft brief'])
})

it('does not offer a narrative that billing rejected', () => {
  expect(
    findRecentTexts([buildLocalTimeEntry({ status: 'rejected' })], 'matter-1', 'time'),
  ).toEqual([])
})
