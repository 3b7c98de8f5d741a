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

describe('user-defined fields', () => {
  const udfBase = { ...base, udf: { site: 'Office', pages: '12' } }
  const latest = { ...base, udf: { site: 'Court', pages: '12' } }

  it('combines changes to different keys', () => {
    const edited = { ...base, udf: { site: 'Office', pages: '15' } }

    expect(mergeValues(udfBase, edited, latest)?.udf).toEqual({ site: 'Court', pages: '15' })
  })

  it('omits a key that the user emptied', () => {
    const edited = { ...base, udf: { site: 'Office' } }

    expect(mergeValues(udfBase, edited, latest)?.udf).toStrictEqual({ site: 'Court' })
  })

  it('refuses different changes to one key', () => {
    const edited = { ...base, udf: { site: 'Home', pages: '12' } }

    expect(mergeValues(udfBase, edited, latest)).toBeNull()
  })
})
