import { filterOptions } from './filter-options'

test.each([
  ['zurich', 'Zürich'],
  ['King’s', "King's Bench"],
  ["King's", 'King’s Bench'],
])('the query %s matches the label %s', (query, label) => {
  expect(filterOptions([{ value: 'option-1', label }], query)).toHaveLength(1)
})
