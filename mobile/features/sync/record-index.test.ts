import { createRecordIndex } from './record-index'

const ITEM = { key: 'first' }

function createIndexWithItem() {
  const index = createRecordIndex((item: typeof ITEM) => [item.key])
  index.replaceItem(undefined, ITEM)
  return index
}

test('an item is listed only under its latest key', () => {
  const index = createIndexWithItem()

  index.replaceItem(ITEM, { key: 'second' })

  expect(index.findItems('first')).toEqual([])
  expect(index.findItems('second')).toEqual([{ key: 'second' }])
})

test("a key's list keeps its identity when another key changes", () => {
  const index = createIndexWithItem()
  const items = index.findItems('first')

  index.replaceItem(undefined, { key: 'second' })

  expect(index.findItems('first')).toBe(items)
})
