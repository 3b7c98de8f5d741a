import type { Abbreviation } from '@tenths/api-client'
import { sanitizeText } from '@/features/rules/storable-text'
import { compareText } from '@/lib/compare-text'
import { includesEveryWord } from '@/lib/includes-every-word'

/** The API's `maxItems` for `Preferences.abbreviations`. */
export const MAX_ABBREVIATION_COUNT = 500

/** Adds `abbreviation`, or replaces the one with the same shortcut in any letter case. */
export function putAbbreviation(
  abbreviations: readonly Abbreviation[],
  abbreviation: Abbreviation,
): Abbreviation[] {
  const shortcut = sanitizeText(abbreviation.shortcut)
  const expansion = sanitizeText(abbreviation.expansion)
  return [...removeAbbreviation(abbreviations, shortcut), { shortcut, expansion }]
}

export function removeAbbreviation(
  abbreviations: readonly Abbreviation[],
  shortcut: string,
): Abbreviation[] {
  return abbreviations.filter((abbreviation) => !matchesShortcut(abbreviation, shortcut))
}

export function hasShortcut(abbreviations: readonly Abbreviation[], shortcut: string): boolean {
  return abbreviations.some((abbreviation) => matchesShortcut(abbreviation, shortcut))
}

function matchesShortcut(abbreviation: Abbreviation, shortcut: string): boolean {
  return abbreviation.shortcut.toLowerCase() === shortcut.toLowerCase()
}

/** Returns the abbreviations that contain every word of `query`, sorted by shortcut. */
export function searchAbbreviations(
  abbreviations: readonly Abbreviation[],
  query: string,
): Abbreviation[] {
  return abbreviations
    .filter(({ shortcut, expansion }) => includesEveryWord(`${shortcut} ${expansion}`, query))
    .sort((first, second) =>
      compareText(first.shortcut.toLowerCase(), second.shortcut.toLowerCase()),
    )
}
