import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

// FlashList keeps a row's previous or estimated height if the measured height is within 1 px of it,
// which leaves a gap. `-mb-px` cancels the bottom border, so that height does not depend on position.
const POSITION_CLASS_NAMES = {
  only: '-mb-px rounded-control border-b',
  first: 'rounded-t-control',
  middle: '',
  last: '-mb-px rounded-b-control border-b',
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
        'overflow-hidden border-x border-t border-border bg-card',
        POSITION_CLASS_NAMES[position],
      )}
    >
      {children}
    </View>
  )
}
