import type { PinnedMatter } from '@tenths/api-client'
import { buildCodeLabels } from './code-labels'
import type { CodeLookup } from './code-lookup'

/** The API's `maxItems` for `pinnedMatters`. */
export const MAX_PINNED_MATTER_COUNT = 100

/** Omits pins known to be closed and updates the labels. A pin whose codes are not loaded is kept. */
export function listOpenPins(pins: readonly PinnedMatter[], codes: CodeLookup): PinnedMatter[] {
  return pins
    .filter((pin) => codes.getMatter(pin.matterId)?.open !== false)
    .filter((pin) => codes.getClient(pin.clientId)?.open !== false)
    .map((pin) => ({ ...pin, labels: { ...pin.labels, ...buildCodeLabels(pin, codes) } }))
}

/** Removes or appends `matter`. Returns `pins` itself if appending would exceed the limit. */
export function togglePin(pins: PinnedMatter[], matter: PinnedMatter): PinnedMatter[] {
  const otherPins = pins.filter((pin) => pin.matterId !== matter.matterId)
  if (otherPins.length < pins.length) return otherPins
  return pins.length < MAX_PINNED_MATTER_COUNT ? [...pins, matter] : pins
}
