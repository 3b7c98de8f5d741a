import type { RequirementContext } from '@/features/rules/entry-state'
import { buildFirmSettings } from './builders'
import { createCodeLookup } from './code-lookup'

export function buildRequirementContext(): RequirementContext {
  return { firm: buildFirmSettings(), codes: createCodeLookup(), receiptsEnabled: true }
}
