import { buildClient, buildMatter } from '@/test/builders'
import { createCodeLookup } from '@/test/code-lookup'
import { listOpenPins, togglePin } from './pins'

const pin = { clientId: 'client-1', matterId: 'matter-1', labels: { matterName: 'Stored name' } }

describe('listOpenPins', () => {
  it('keeps a pin while the code lists are not loaded', () => {
    expect(listOpenPins([pin], createCodeLookup({ clients: [], matters: [] }))).toEqual([pin])
  })

  it('omits the pin of a closed matter', () => {
    expect(
      listOpenPins([pin], createCodeLookup({ matters: [buildMatter({ open: false })] })),
    ).toEqual([])
  })

  it('omits the pin of a closed client', () => {
    expect(
      listOpenPins([pin], createCodeLookup({ clients: [buildClient({ open: false })] })),
    ).toEqual([])
  })

  it('uses the current name of a renamed matter', () => {
    expect(listOpenPins([pin], createCodeLookup())[0]?.labels.matterName).toBe(
      'Harbour Lease Dispute',
    )
  })
})

describe('togglePin', () => {
  it('removes a pinned matter', () => {
    expect(togglePin([pin], pin)).toEqual([])
  })

  it('refuses a 101st pin', () => {
    const pins = Array.from({ length: 100 }, (_, index) => ({ ...pin, matterId: `other-${index}` }))

    expect(togglePin(pins, pin)).toBe(pins)
  })
})
