import { screen, userEvent } from '@testing-library/react-native'
import { Text } from '@/components/ui/text'
import { getButton } from '@/test/queries'
import { renderWithServices } from '@/test/render-with-services'
import { PagedListGroup } from './paged-list-group'

function renderRows(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => <Text key={index}>Row</Text>)
  return renderWithServices(<PagedListGroup>{rows}</PagedListGroup>)
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('PagedListGroup', () => {
  it('mounts only the first page', () => {
    renderRows(30)

    expect(screen.getAllByText('Row')).toHaveLength(25)
  })

  it('mounts the next page on request', async () => {
    renderRows(30)

    await userEvent.press(getButton('Show more (5)'))

    expect(screen.getAllByText('Row')).toHaveLength(30)
  })
})
