import { buildResultItems, type ResultSection } from './result-items'

function listItemKeys(sections: ResultSection[]) {
  return buildResultItems(sections).map((item) => item.key)
}

describe('buildResultItems', () => {
  it('lists an id only in the first section that has it', () => {
    expect(
      listItemKeys([
        { label: 'Recent', ids: ['a'] },
        { label: 'Open', ids: ['a', 'b'] },
      ]),
    ).toEqual(['label/Recent', 'row/a', 'label/Open', 'row/b'])
  })

  it('omits the label of an empty section', () => {
    expect(listItemKeys([{ label: 'Recent', ids: [] }])).toEqual([])
  })
})
