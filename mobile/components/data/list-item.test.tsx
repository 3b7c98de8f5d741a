import { render, screen } from '@testing-library/react-native'
import { ListItem } from './list-item'

test.each(['middle', 'last'] as const)(
  'a %s row has no top padding that would interrupt its selection tint',
  (position) => {
    render(<ListItem position={position}>{null}</ListItem>)

    expect(screen.root).toHaveStyle({ borderTopWidth: 1 })
    expect(screen.root).not.toHaveStyle({ paddingTop: 1 })
  },
)

test.each(['only', 'last'] as const)(
  'the bottom border of the %s row adds no layout height',
  (position) => {
    render(<ListItem position={position}>{null}</ListItem>)

    expect(screen.root).toHaveStyle({ borderBottomWidth: 1, marginBottom: -1 })
  },
)
