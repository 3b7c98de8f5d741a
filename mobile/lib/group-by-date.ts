import type { WorkDate } from './work-date'

/** The dates, and the items of each date, keep the order of `items`. */
export function groupByDate<Item extends { date: WorkDate }>(
  items: readonly Item[],
): Map<WorkDate, Item[]> {
  const itemsByDate = new Map<WorkDate, Item[]>()
  for (const item of items) {
    const dayItems = itemsByDate.get(item.date)
    if (dayItems) dayItems.push(item)
    else itemsByDate.set(item.date, [item])
  }
  return itemsByDate
}
