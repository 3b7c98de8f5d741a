import type { Abbreviation } from '@tenths/api-client'
import { z } from 'zod'
import { sanitizeText } from '@/features/rules/storable-text'
import { compareText } from '@/lib/compare-text'
import { includesEveryWord } from '@/lib/includes-every-word'

// The limits of `Preferences.abbreviations` in the API contract.
export const MAX_ABBREVIATION_COUNT = 500
export const MAX_SHORTCUT_LENGTH = 20
export const MAX_EXPANSION_LENGTH = 500

export interface AbbreviationMessages {
  shortcutRequired: string
  shortcutInvalid: string
  shortcutDuplicate: string
  expansionRequired: string
}

/** `otherAbbreviations` excludes the one being edited. Shortcuts are compared case-insensitively. */
export function createAbbreviationSchema(
  otherAbbreviations: readonly Abbreviation[],
  messages: AbbreviationMessages,
): z.ZodType<Abbreviation, Abbreviation> {
  const textSchema = z.string().overwrite(sanitizeText)
  return z.object({
    shortcut: textSchema
      .min(1, messages.shortcutRequired)
      .regex(/^\S*$/, messages.shortcutInvalid)
      .refine((shortcut) => !hasShortcut(otherAbbreviations, shortcut), messages.shortcutDuplicate),
    expansion: textSchema.min(1, messages.expansionRequired),
  })
}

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

/** Returns the abbreviations whose shortcut or expansion contains `query`, sorted by shortcut. */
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
