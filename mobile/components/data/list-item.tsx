import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

// `pt-px` equals the first row's top border. FlashList ignores a 1 px difference, which leaves a gap.
const POSITION_CLASS_NAMES = {
  only: 'rounded-control border-t',
  first: 'rounded-t-control border-t',
  middle: 'pt-px',
  last: 'rounded-b-control pt-px',
}

export type ListPosition = keyof typeof POSITION_CLASS_NAMES

export function getListPosition(index: number, rowCount: number): ListPosition {
  if (rowCount === 1) return 'only'
  if (index === 0) return 'first'
  return index === rowCount - 1 ? 'last' : 'middle'
}

interface ListItemProps {
  position: ListPosition
  children: ReactNode
}

/** Draws one row's share of a bordered card, so that a virtualised list looks like one card. */
export function ListItem({ position, children }: ListItemProps): ReactElement {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-card',
        POSITION_CLASS_NAMES[position],
      )}
    >
      {children}
    </View>
  )
}
