import { secondsInMinute } from 'date-fns/constants'
import { parseHours } from './parse-hours'

export interface NarrativeTask {
  text: string
  /** The time that the narrative gives for this task, as in "Draft brief (1.2)". */
  itemisedMinutes: number | null
}

interface Clause {
  /** The punctuation and conjunction that precede `text` in the narrative. */
  separator: string
  text: string
}

const TASK_OPENERS = [
  'analy[sz](?:e|ed|is of)',
  'appear(?:ed)?',
  'attend(?:ed)?',
  'attention to',
  'call(?:s|ed)?',
  'cite-check(?:ed)?',
  'confer(?:red|ences?)?',
  'correspond(?:ed|ence)? (?:with|to)',
  'draft(?:ed|ing)?',
  'drive',
  'edit(?:ed)?',
  'e-?mail(?:s|ed)?(?! from)',
  'finali[sz]ed?',
  'interview(?:ed)?',
  '(?:legal )?research(?:ed)?',
  '(?:meet|meeting|met) with',
  'negotiated?',
  'organi[sz]ed?',
  'outlined?',
  'photocopy',
  'prepar(?:e|ed|ing|ation (?:of|for))',
  '(?:return )?travel(?:l?ed)?',
  'review(?:ed|ing)?',
  'revis(?:e|ed|ing)',
  'scan',
  '(?:tele)?phoned?',
  't/c',
  'teleconference',
  'work(?:ed)? on',
  'write',
]
const TASK_OPENER = new RegExp(`^(?:${TASK_OPENERS.join('|')})\\b`, 'i')
// These add to the task before them: "Reviewed by J. Smith", "Research shows...", "revise same".
const CONTINUATION_CLAUSE =
  /^\S+ (?:by|show(?:s|ed)|indicate[sd]|confirm(?:s|ed)|focused) |^\S+(?: and \S+)? (?:the )?same$/i

const HOURS_UNIT = 'h|hrs?|hours?'
const DURATION = `\\d{0,2}[.,]\\d{1,2} ?(?:${HOURS_UNIT})?|\\d{1,3} ?(?:${HOURS_UNIT}|mins?|minutes)`
const BRACKETED_DURATION = `\\.?\\s?[([](${DURATION})\\.?[)\\]]?$`
// The closing bracket of "(lease terms - 0.3)" is outside the match, so that it stays in the text.
const DASHED_DURATION = ` [-–—] (${DURATION})\\.?(?=[)\\]]?$)`
const ITEMISED_DURATION = new RegExp(`${BRACKETED_DURATION}|${DASHED_DURATION}`, 'i')

const BRACKET_END = `(?:${DURATION})\\.?[)\\]]`
// A full stop ends a clause only after four lower-case letters, a bracket or a dashed number, and not
// before a bracketed time, so "Mr. Call", "J. Draft" and "Draft brief. (0.7)" stay intact.
const SENTENCE_END = `(?<=[a-z]{4}|[)\\]]| [-–—] [\\d.,]+ ?[A-Za-z]*)\\. (?![([]${BRACKET_END})`
const CLAUSE_SEPARATOR = new RegExp(`((?:\\.?[;\\n]|${SENTENCE_END})[\\s;]*)`)
const LATER_BRACKET = `[^;]*?${BRACKET_END}`
const HAS_LATER_BRACKET = new RegExp(`^${LATER_BRACKET}`, 'i')
// Within a sentence, a bracketed number can end a clause only before a comma or a later bracketed
// number, so "clause (4.2) of lease" stays intact.
const SEPARATOR_AFTER_BRACKET = `(?<=${BRACKET_END})(?:, | (?=${LATER_BRACKET}))`
const SEPARATOR_AFTER_DASH = `(?<= [-–—] (?:${DURATION})), `
const SEPARATOR_AFTER_NUMBER = new RegExp(
  `${SEPARATOR_AFTER_BRACKET}|${SEPARATOR_AFTER_DASH}`,
  'gi',
)
const MAX_ITEMISED_DURATION_LENGTH = ' - 12.25 hours.)'.length
const LEADING_CONJUNCTIONS = /^(?:(?:and|then) )+/i
const LIST_SEPARATOR = /(, )/
const MIN_COMMA_LIST_LENGTH = 3

/**
 * Splits `narrative` into tasks. An ambiguous clause is appended to the previous task. A number
 * that would exceed `maxMinutes`, as in "Revise clause (4.2)", is text and not an itemised time.
 */
export function findNarrativeTasks(narrative: string, maxMinutes: number): NarrativeTask[] {
  const tasks: NarrativeTask[] = []
  for (const clause of splitClauses(markNumberBoundaries(narrative, maxMinutes))) {
    const task = parseTask(clause.text, maxMinutes)
    const previous = tasks.at(-1)
    if (previous && isContinuation(previous, task, clause.separator)) {
      // An itemised time on a line of its own is a clause without text.
      const addedText = task.text === '' ? '' : clause.separator + task.text
      tasks[tasks.length - 1] = {
        text: previous.text + addedText,
        itemisedMinutes: previous.itemisedMinutes ?? task.itemisedMinutes,
      }
    } else {
      tasks.push(task)
    }
  }
  return tasks.filter(({ text }) => text !== '')
}

function isContinuation(previous: NarrativeTask, task: NarrativeTask, separator: string): boolean {
  const isRemark = !isTask(task.text) || CONTINUATION_CLAUSE.test(task.text)
  if (previous.itemisedMinutes !== null) {
    // Only a remark continues an itemised task, as in "Review lease (0.6). No issues found".
    return separator.startsWith('.') && task.itemisedMinutes === null && isRemark
  }
  // After a colon, semicolons separate the items of a list.
  return isRemark || /(?<!\bre): /i.test(previous.text)
}

/** Puts a semicolon between an itemised time and the next task of the same sentence. */
function markNumberBoundaries(narrative: string, maxMinutes: number): string {
  return narrative.replace(SEPARATOR_AFTER_NUMBER, (separator, index: number) => {
    const precedingText = narrative.slice(Math.max(index - MAX_ITEMISED_DURATION_LENGTH, 0), index)
    const followingText = trimClause(narrative.slice(index + separator.length))
    const [nextClause = ''] = followingText.split(CLAUSE_SEPARATOR, 1)
    const isItemised = parseTask(precedingText, maxMinutes).itemisedMinutes !== null
    const isBoundary = isItemised && (isTask(followingText) || HAS_LATER_BRACKET.test(nextClause))
    return isBoundary ? '; ' : separator
  })
}

// "And" never divides a clause: it joins the verbs of one task too often, as in "Review and revise".
function splitClauses(narrative: string): Clause[] {
  return splitAtSeparators(narrative, CLAUSE_SEPARATOR)
    .filter((clause) => clause.text !== '')
    .flatMap(splitCommaList)
}

function splitCommaList(clause: Clause): Clause[] {
  const items = splitAtSeparators(clause.text, LIST_SEPARATOR, clause.separator)
  const isTaskList =
    items.length >= MIN_COMMA_LIST_LENGTH && items.every(({ text }) => isTask(text))
  return isTaskList ? items : [clause]
}

/** `pattern` captures the whole separator, so `split` returns texts and separators alternately. */
function splitAtSeparators(text: string, pattern: RegExp, firstSeparator = ''): Clause[] {
  const segments = [firstSeparator, ...text.split(pattern)]
  const clauses: Clause[] = []
  for (let index = 0; index < segments.length; index += 2) {
    const [separator = '', clause = ''] = segments.slice(index, index + 2)
    const conjunctions = LEADING_CONJUNCTIONS.exec(clause)?.[0] ?? ''
    clauses.push({ separator: separator + conjunctions, text: trimClause(clause) })
  }
  return clauses
}

function trimClause(clause: string): string {
  return clause.trim().replace(LEADING_CONJUNCTIONS, '').replace(/\.$/, '')
}

function isTask(clause: string): boolean {
  return TASK_OPENER.test(clause) && clause.includes(' ')
}

function parseTask(clause: string, maxMinutes: number): NarrativeTask {
  const [, bracketedDuration, dashedDuration] = ITEMISED_DURATION.exec(clause) ?? []
  const duration = bracketedDuration ?? dashedDuration
  const seconds = duration ? parseHours(duration, 1) : null
  const itemisedMinutes = seconds && Math.round(seconds / secondsInMinute)
  return itemisedMinutes !== null && itemisedMinutes > maxMinutes
    ? { text: clause, itemisedMinutes: null }
    : { text: clause.replace(ITEMISED_DURATION, ''), itemisedMinutes }
}
