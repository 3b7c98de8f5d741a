import { buildTimeValues } from '@/test/form-context'
import { mergeValues } from './merge-values'

const base = buildTimeValues()

it('combines changes to different fields', () => {
  const merged = mergeValues(base, { ...base, narrative: 'Mine' }, { ...base, billable: false })

  expect(merged).toMatchObject({ narrative: 'Mine', billable: false })
})

it('accepts the same change on both sides', () => {
  const changed = { ...base, narrative: 'Same' }

  expect(mergeValues(base, changed, changed)).toEqual(changed)
})

it('refuses different changes to one field', () => {
  expect(
    mergeValues(base, { ...base, narrative: 'Mine' }, { ...base, narrative: 'Theirs' }),
  ).toBeNull()
})
