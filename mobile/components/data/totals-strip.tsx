import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Text } from '../ui/text'

export interface Total {
  label: string
  value: string
}

/** One total is a line for a footer; several are columns. */
export function TotalsStrip({ totals }: { totals: readonly Total[] }): ReactElement {
  const isLine = totals.length === 1

  return (
    <View
      className={clsx(
        'flex-row flex-wrap gap-x-3 gap-y-2 rounded-control bg-surface px-3',
        isLine ? 'py-1.5' : 'py-2.5',
      )}
    >
      {totals.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          className={
            isLine ? 'flex-1 flex-row items-center justify-between gap-3' : 'min-w-20 grow'
          }
        >
          <Text variant={isLine ? 'small' : 'caption'} color="muted" className="shrink">
            {label}
          </Text>
          <Text variant={isLine ? 'small' : 'heading'} weight="semibold" className="shrink-0">
            {value}
          </Text>
        </View>
      ))}
    </View>
  )
}
