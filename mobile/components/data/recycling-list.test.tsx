import { renderAsync, screen } from '@testing-library/react-native'
import { Text } from 'react-native'
import { RecyclingList } from './recycling-list'

function MatterList({ names }: { names: string[] }) {
  return <RecyclingList data={names} renderItem={({ item }) => <Text>{item}</Text>} />
}

function findLayoutHandler(element: typeof screen.root): (event: unknown) => void {
  return element.props.onLayout ?? findLayoutHandler(element.parent!)
}

// FlashList sets state in an animation frame, which real timers can run outside `act`.
beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('ignores a layout event of a row that has left the list', async () => {
  await renderAsync(<MatterList names={['Patent Appeal', 'Series B Financing']} />)
  // fireEvent skips unmounted elements, so the test keeps the cell's handler.
  const handleLayout = findLayoutHandler(screen.getByText('Series B Financing'))

  await screen.rerenderAsync(<MatterList names={['Patent Appeal']} />)

  expect(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 64 } } })).not.toThrow()
})
