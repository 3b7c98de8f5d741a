import { buildConflict, buildLocalExpenseEntry, buildLocalTimeEntry } from '@/test/builders'
import { listActionNames, splitSwipeActions } from './action-names'

describe('listActionNames', () => {
  it('offers every action on a time draft', () => {
    expect(listActionNames(buildLocalTimeEntry())).toEqual([
      'release',
      'continue',
      'startTimer',
      'duplicate',
      'delete',
    ])
  })

  it('does not offer to continue an expense', () => {
    expect(listActionNames(buildLocalExpenseEntry())).toEqual([
      'release',
      'startTimer',
      'duplicate',
      'delete',
    ])
  })

  it.each([
    ['released', { status: 'released' }],
    ['rejected', { status: 'rejected' }],
    ['queued', { isQueued: true }],
  ] as const)('offers no action that would change a %s entry', (_description, overrides) => {
    expect(listActionNames(buildLocalTimeEntry(overrides))).toEqual(['startTimer', 'duplicate'])
  })

  it('offers to undo a release that has not been sent', () => {
    const entry = buildLocalTimeEntry({ isQueued: true, canWithdrawRelease: true })
    expect(listActionNames(entry)).toEqual(['undoRelease', 'startTimer', 'duplicate'])
  })

  it('offers no action on a conflict', () => {
    const entry = buildLocalTimeEntry({ conflict: buildConflict('edited_elsewhere') })
    expect(listActionNames(entry)).toEqual([])
  })
})

describe('splitSwipeActions', () => {
  it('makes Release the leading action', () => {
    expect(splitSwipeActions(['release', 'duplicate', 'delete'])).toEqual({
      leading: ['release'],
      trailing: ['duplicate', 'delete'],
    })
  })

  it('omits Start timer if Continue applies', () => {
    const { trailing } = splitSwipeActions(['release', 'continue', 'startTimer', 'duplicate'])

    expect(trailing).toEqual(['continue', 'duplicate'])
  })

  it('keeps Start timer where Continue does not apply', () => {
    expect(splitSwipeActions(['startTimer', 'duplicate'])).toEqual({
      leading: [],
      trailing: ['startTimer', 'duplicate'],
    })
  })
})
