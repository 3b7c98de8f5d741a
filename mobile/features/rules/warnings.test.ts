import type { TimeEntryInput, WarningType } from '@tenths/api-client'
import { buildClient, buildExpenseInput, buildGuidelines, buildTimeInput } from '@/test/builders'
import { findWarnings } from './warnings'

// The narratives here are model-written and model-labelled, not taken from real bills.

function buildClientWithWarnings(enabledWarnings: WarningType[]) {
  return buildClient({ guidelines: buildGuidelines({ enabledWarnings }) })
}

const strictClient = buildClientWithWarnings([
  'block_billing',
  'travel_combined',
  'missing_subject',
  'vague_wording',
  'clerical_work',
  'likely_duplicate',
])

function checkNarrative(narrative: string, overrides: Partial<TimeEntryInput> = {}) {
  return findWarnings(
    buildTimeInput({ narrative, durationMinutes: 90, ...overrides }),
    strictClient,
    [],
  )
}

it.each([
  'Review and revise motion to compel',
  'Draft brief (1.2); call with client on exhibits (.3)',
  'Travel to court (0.5); attend summary judgment hearing (1.0).',
  'Draft reply (1.0). Revise declaration of M. Ortiz (0.5).',
  'Review, revise and finalize asset purchase agreement',
  'Prepare for and attend case management conference',
  'Plan and prepare for and attend mediation session',
  'Prepare for hearing and call with Judge Alvarez on scheduling order',
  'Review exhibits for and attend pretrial conference',
  'Review draft order and confer with client regarding same',
  'Organize and attend closing of Series B financing',
  'Meet and confer with opposing counsel regarding privilege log',
  'Participate in meet and confer with defendant on ESI protocol',
  'Review letter and email from opposing counsel on inspection dates',
  'Review complaint, draft order, and exhibits A to F',
  'Review documents produced by landlord; namely leases, notices and rent ledgers',
  'Analyze three issues: standing; mootness; review of agency action under the APA',
  'Research Smith v. Call Center Holdings on arbitrability',
  'Revise indemnity clause for Alder Corp. Review Committee approval',
  'Call with Mr. Draft about the easement survey',
  'Telephone conference with J. Okafor re: settlement authority',
  'Call with client - lease renewal options',
  'Call with client settlement strategy',
  'Call with Okafor. Lease Renewal.',
  'Call with Client Re Settlement',
  'CALL WITH CLIENT RE LEASE',
  'Email to opposing counsel confirming deposition date',
  'Email client draft settlement agreement',
  'Email client Rule 26 Report',
  'Email client Settlement Agreement',
  'Meeting with expert to discuss damages model',
  'Attend board meeting',
  'Attend settlement conference',
  'Attend meeting of creditors',
  'Correspondence with USPTO examiner concerning claim 14',
  'Call option analysis for shareholders’ agreement',
  'Review travel policy for compliance with wage and hour rules',
  'Travel to Chicago for deposition of site manager',
  'Travel to and from Superior Court',
  'Travel to Boston for trial; return travel from Boston',
  'Analyze plaintiff’s claimed damages, including travel',
  'Research whether compensable hours extend to commuting, including travel time',
  'Review file wrapper for the ’482 patent',
  'Review documents for privilege (Bates 1001-2400)',
  'Work on statement of undisputed facts',
  'Follow up with title company on lien release',
  'Research limitation period for fraudulent concealment',
  'Scan production for privileged material',
  'Print advertising claims review under the Lanham Act',
  'Schedule 13D amendment: revise Item 4',
  'Calendar call before Judge Whitfield',
  'File motion to dismiss',
  'Copy edit appellate brief',
  'Organize closing argument around three themes',
  'Book value analysis for buy-out clause',
  'Meeting with Client Concerning Lease',
  'Call to Discuss Settlement',
  'Review complaint, draft order, and email from client',
  'Draft motion for summary judgment. Reviewed by J. Smith.',
  'Analyze venue question. Research focused on Ninth Circuit authority.',
  'Review lease amendment; revise and finalize same',
  'Revise clause (4.2) of the lease',
  'Review lease clauses (4.2) and (7.1)',
  'Revise clause (4.2), the indemnity cap',
  'Compare original clause (4.2) and revised clause (4.3)',
  'Draft brief (1.2) and call with client on exhibits (.3)',
  'Draft brief (1.2 hrs.); call with client on exhibits (0.3 hours)',
  'Draft brief (1 hr); call with client on exhibits (30 min)',
  'Call with client on lease (1.5). Client approved the offer.',
  'Draft brief (1.2); call with client on exhibits (.3). Client approved them.',
  'Draft brief (1.2). No issues found. Call with client on exhibits (.3)',
  'Draft brief - 1.2; call with client on exhibits - 0.3',
  '',
])('returns no warning for %p', (narrative) => {
  expect(checkNarrative(narrative)).toEqual([])
})

it.each<[WarningType, string]>([
  ['block_billing', 'Prepare outline for site manager deposition; call with client on exhibits'],
  ['block_billing', 'Review answer. Draft interrogatories. Research waiver.'],
  ['block_billing', 'Review pleadings, draft answer, and research venue'],
  ['block_billing', 'Research preemption; outline argument; cite-check brief'],
  ['block_billing', 'Revised lease\nEmailed broker about rent review'],
  ['block_billing', 'Draft brief (1.2); call with client on exhibits'],
  ['block_billing', 'Draft brief (0.5); call with client on exhibits (.3)'],
  ['block_billing', 'Analysis of expert report; preparation of cross-examination outline'],
  ['block_billing', 'Revising share purchase agreement; reviewing disclosure letter'],
  ['travel_combined', 'Attend mediation in Oakland; return travel'],
  ['travel_combined', 'Travel to and attend hearing on motion to compel'],
  ['travel_combined', 'Travel to Albany; attend deposition of Dr. Lin'],
  ['travel_combined', 'Drive to plant and meet with safety officer on incident log'],
  ['travel_combined', 'Attend site inspection, including travel'],
  ['missing_subject', 'Call with client'],
  ['missing_subject', 'Telephone conference with opposing counsel.'],
  ['missing_subject', 'Email to J. O’Brien'],
  ['missing_subject', 'Meeting with Sarah Müller and the client'],
  ['missing_subject', 'Attend meeting'],
  ['missing_subject', 'T/c with client'],
  ['missing_subject', 'Meeting with J. Smith and K. Lee'],
  ['missing_subject', 'Emails to and from client'],
  ['missing_subject', 'Spoke with client'],
  ['missing_subject', 'Team meeting'],
  ['vague_wording', 'Review file'],
  ['vague_wording', 'Attention to discovery'],
  ['vague_wording', 'Work on case.'],
  ['vague_wording', 'Trial prep'],
  ['vague_wording', 'Legal research'],
  ['clerical_work', 'Photocopy exhibits'],
  ['clerical_work', 'Scan and save signed originals'],
  ['clerical_work', 'Bates stamp production'],
  ['clerical_work', 'Book flights for Denver hearing'],
  ['clerical_work', 'Calendar response deadline'],
])('warns of %s in %p', (expected, narrative) => {
  expect(checkNarrative(narrative)).toEqual([expected])
})

it('accepts several tasks in half an hour', () => {
  expect(checkNarrative('Review answer; draft reply', { durationMinutes: 30 })).toEqual([])
})

it('accepts clerical work that is not billed', () => {
  expect(checkNarrative('Photocopy exhibits', { billable: false })).toEqual([])
})

it('gives only the warnings that the client has enabled', () => {
  const entry = buildTimeInput({ narrative: 'Review file; call with client' })

  expect(findWarnings(entry, buildClientWithWarnings(['vague_wording']), [])).toEqual([
    'vague_wording',
  ])
})

describe('a likely duplicate', () => {
  const entry = buildTimeInput({ narrative: 'Review file' })

  it('is the only warning for a client without guidelines', () => {
    const other = buildTimeInput({ narrative: 'review  file ' })

    expect(findWarnings(entry, buildClient(), [other])).toEqual(['likely_duplicate'])
  })

  it('is found among expenses', () => {
    const other = buildExpenseInput({ unitRate: '12.5' })

    expect(findWarnings(buildExpenseInput(), buildClient(), [other])).toEqual(['likely_duplicate'])
  })

  it('is not found between entries without a narrative', () => {
    const other = buildTimeInput({ narrative: '' })

    expect(findWarnings(buildTimeInput({ narrative: '' }), buildClient(), [other])).toEqual([])
  })

  it.each([
    ['the entry itself', { id: entry.id }],
    ['an entry on another day', { date: '2027-01-21' }],
    ['an entry on another matter', { matterId: 'matter-2' }],
    ['an entry with another duration', { durationMinutes: 30 }],
  ])('is not %s', (_case, overrides) => {
    const other = buildTimeInput({ narrative: 'Review file', ...overrides })

    expect(findWarnings(entry, buildClient(), [other])).toEqual([])
  })
})
