import type { Abbreviation } from '@tenths/api-client'
import { z } from 'zod'
import { sanitizeText } from '@/features/rules/storable-text'
import { hasShortcut } from './abbreviation-list'

// The limits of `Abbreviation` in the API contract.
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
