import { buildLocalTimeEntry } from '@/test/builders'
import { buildRequirementContext } from '@/test/requirement-context'
import { groupByProblem } from './needs-action'

describe('groupByProblem', () => {
  it('returns no group when nothing needs action', () => {
    expect(groupByProblem([buildLocalTimeEntry()], buildRequirementContext())).toEqual([])
  })

  it('puts an old rejection before a new incomplete draft', () => {
    const incompleteEntry = buildLocalTimeEntry({ matterId: null })
    const rejectedEntry = buildLocalTimeEntry({ date: '2026-11-02', status: 'rejected' })

    expect(groupByProblem([incompleteEntry, rejectedEntry], buildRequirementContext())).toEqual([
      { problem: 'rejected', entries: [rejectedEntry] },
      { problem: 'incomplete', entries: [incompleteEntry] },
    ])
  })
})
