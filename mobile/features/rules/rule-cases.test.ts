import type {
  ClientGuidelines,
  CodePage,
  EntryInput,
  FirmSettings,
  Violation,
} from '@tenths/api-client'
import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createFormatters } from '@/lib/formatters'
import { createCodeLookup } from '@/test/code-lookup'
import { calculateAmount } from './amounts'
import { hasForeignCurrency } from './currency-labels'
import { formatHours } from './hours'
import type { ReleaseContext } from './release-context'
import { validateRelease } from './validate-release'

type CaseContext = Omit<ReleaseContext, 'firm' | 'codes'>

interface RuleCases {
  defaults: Record<EntryInput['kind'], EntryInput> & {
    firm: FirmSettings
    guidelines: ClientGuidelines
    context: CaseContext
  }
  codes: CodePage
  release: {
    name: string
    kind: EntryInput['kind']
    entry?: object
    firm?: Partial<FirmSettings>
    guidelines?: Partial<ClientGuidelines>
    context?: Partial<CaseContext>
    expected: Violation[]
  }[]
  hours: { minutes: number; expected: string }[]
  amounts: { quantity: string; unitRate: string; expected: string }[]
  currencies: { currency: string; own: string[]; foreign: string[] }[]
}

const CASES_PATH = path.join(__dirname, '../../../server/api/rule-cases.json')
const { defaults, codes, ...cases }: RuleCases = JSON.parse(readFileSync(CASES_PATH, 'utf8'))

function sortByField(violations: Violation[]) {
  return [...violations].sort((left, right) => left.field.localeCompare(right.field))
}

it.each(cases.release)('$name', ({ kind, entry, firm, guidelines, context, expected }) => {
  const clients = codes.clients.map((client) =>
    guidelines && client.id === 'client'
      ? { ...client, guidelines: { ...defaults.guidelines, ...guidelines } }
      : client,
  )

  const violations = validateRelease(
    { ...defaults[kind], ...entry },
    {
      ...defaults.context,
      ...context,
      firm: { ...defaults.firm, ...firm },
      codes: createCodeLookup({ ...codes, clients }),
    },
  )

  expect(sortByField(violations)).toEqual(sortByField(expected))
})

it.each(cases.hours)('shows $minutes minutes as $expected h', ({ minutes, expected }) => {
  expect(formatHours(minutes)).toBe(expected)
})

it.each(cases.amounts)('calculates $quantity × $unitRate as $expected', (amountCase) => {
  expect(calculateAmount(amountCase.quantity, amountCase.unitRate)).toBe(amountCase.expected)
})

it.each(cases.currencies)(
  'finds the amounts that are foreign to $currency',
  ({ currency, own, foreign }) => {
    const currencySymbol = createFormatters('en-US').getCurrencySymbol(currency)

    expect(
      [...own, ...foreign].filter((text) => hasForeignCurrency(text, currency, currencySymbol)),
    ).toEqual(foreign)
  },
)
