import { selectNewerRow } from './sync-record'

test('a received row with a higher version replaces the stored row', () => {
  expect(selectNewerRow({ version: 2 }, { version: 3 })).toEqual({ version: 3 })
})

test('a delayed row with a lower version does not replace the stored row', () => {
  expect(selectNewerRow({ version: 2 }, { version: 1 })).toEqual({ version: 2 })
})
