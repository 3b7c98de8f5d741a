import { formatDistinctMatterName } from './code-labels'

describe('formatDistinctMatterName', () => {
  const labels = { clientName: 'Alder', matterName: 'General Advice' }

  it('omits the client if the matter name is unique', () => {
    const peers = [labels, { clientName: 'Corvid', matterName: 'Patent Appeal' }]

    expect(formatDistinctMatterName(labels, peers)).toBe('General Advice')
  })

  it('starts with the client if another client has the same matter name', () => {
    const peers = [labels, { clientName: 'Corvid', matterName: 'General Advice' }]

    expect(formatDistinctMatterName(labels, peers)).toBe('Alder · General Advice')
  })
})
