import { filterOptions } from './filter-options'

test.each([
  ['appeal', 'Appeal'],
  ['Appeal Patent', 'Patent Appeal'],
  ['zurich', 'Zürich'],
  ['King’s', "King's Bench"],
  ["King's", 'King’s Bench'],
])('the query %s matches the label %s', (query, label) => {
  expect(filterOptions([{ value: 'option-1', label }], query)).toHaveLength(1)
})
