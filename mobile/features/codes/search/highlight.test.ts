import { splitByMatches } from './highlight'

function bracketMatches(text: string, query: string) {
  return splitByMatches(text, query)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('')
}

describe('splitByMatches', () => {
  it.each([
    ['Leasehold Survey', 'lease', '[Lease]hold Survey'],
    ['Harbour Lease Dispute', 'disp harb', '[Harb]our Lease [Disp]ute'],
    ['Release Terms', 'lease', 'Release Terms'],
    ['Müller Estate', 'mull', '[Müll]er Estate'],
    ['O’Brien Trust', 'obrien', '[O’Brien] Trust'],
    ['Straße 12', 'strasse', '[Straße] 12'],
    ['10234-0017', '10234.17', '[10234]-[0017]'],
    ['10234-0001', '0001', '10234-[0001]'],
    ['10234-0017', '017', '10234-[0017]'],
    ['10234-17', '0017', '10234-[17]'],
    ['10234-0021', '0002', '10234-0021'],
    ['Patent (Appeal)', '', 'Patent (Appeal)'],
  ])('marks %j for the query %j', (text, query, expected) => {
    expect(bracketMatches(text, query)).toBe(expected)
  })
})
