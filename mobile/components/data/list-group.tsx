import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'
import { getListPosition, ListItem } from './list-item'

interface ListGroupProps {
  children: ReactNode
}

/** A bordered card with a divider between its direct children. Long lists use `ListItem`. */
export function ListGroup({ children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement)

  // `pb-px` cancels the negative bottom margin of the last `ListItem`.
  return (
    <View className="pb-px">
      {rows.map((row, index) => (
        <ListItem key={row.key} position={getListPosition(index, rows.length)}>
          {row}
        </ListItem>
      ))}
    </View>
  )
}
