import { listSplitParts } from './split-drafts'

test('listSplitParts includes the parts of a part, and no part of another entry', () => {
  const entries = [
    { id: 'part', splitFromId: 'original' },
    { id: 'nested', splitFromId: 'part' },
    { id: 'unrelated', splitFromId: 'other' },
  ]

  expect(listSplitParts(entries, 'original')).toMatchObject([{ id: 'part' }, { id: 'nested' }])
})

test('listSplitParts terminates on a cycle', () => {
  const entries = [
    { id: 'first', splitFromId: 'second' },
    { id: 'second', splitFromId: 'first' },
  ]

  expect(listSplitParts(entries, 'first')).toMatchObject([{ id: 'second' }])
})
