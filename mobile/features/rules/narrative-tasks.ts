import { secondsInMinute } from 'date-fns/constants'
import { parseHours } from './parse-hours'

export interface NarrativeTask {
  text: string
  /** The time that the narrative gives for this task, as in "Draft brief (1.2)". */
  itemisedMinutes: number | null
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
const BRACKETED_DURATION = `\\s?[([](${DURATION})\\.?[)\\]]?$`
// The closing bracket of "(lease terms - 0.3)" is outside the match, so that it stays in the text.
const DASHED_DURATION = ` [-–—] (${DURATION})\\.?(?=[)\\]]?$)`
const ITEMISED_DURATION = new RegExp(`${BRACKETED_DURATION}|${DASHED_DURATION}`, 'i')

// A full stop ends a clause only after a whole word, so "Mr. Call" and "J. Draft" stay intact.
const CLAUSE_BOUNDARY = /[;\n]|(?<=[a-z]{4})\. /
// A bracketed number can end a clause only before punctuation or a later bracketed number, so
// "clause (4.2) of lease" stays intact.
const SEPARATOR_AFTER_NUMBER = /(?<=[.,]\d{1,2}[)\]])(?:[.,] | (?=[^;]*?[.,]\d{1,2}[)\]]))/g
const MAX_BRACKETED_NUMBER_LENGTH = ' - 12.25)'.length
const LEADING_CONJUNCTION = /^(?:and|then) /i
const MIN_COMMA_LIST_LENGTH = 3

/**
 * Splits `narrative` into tasks. An ambiguous clause is appended to the previous task. A number
 * that would exceed `maxMinutes`, as in "Revise clause (4.2)", is text and not an itemised time.
 */
export function findNarrativeTasks(narrative: string, maxMinutes: number): NarrativeTask[] {
  const tasks: NarrativeTask[] = []
  for (const clause of splitClauses(markNumberBoundaries(narrative, maxMinutes))) {
    const task = parseTask(clause, maxMinutes)
    const previous = tasks.at(-1)
    if (previous && isContinuation(previous, task)) {
      tasks[tasks.length - 1] = { ...task, text: `${previous.text}; ${task.text}` }
    } else {
      tasks.push(task)
    }
  }
  return tasks
}

// After a colon, semicolons separate the items of a list.
function isContinuation(previous: NarrativeTask, task: NarrativeTask): boolean {
  if (previous.itemisedMinutes !== null) return false
  if (CONTINUATION_CLAUSE.test(task.text)) return true
  return !isTask(task.text) || /(?<!\bre): /i.test(previous.text)
}

/** Puts a semicolon after each bracketed number that is an itemised time or ends a task's sentence. */
function markNumberBoundaries(narrative: string, maxMinutes: number): string {
  return narrative.replace(SEPARATOR_AFTER_NUMBER, (separator, index: number) => {
    const bracketText = narrative.slice(Math.max(index - MAX_BRACKETED_NUMBER_LENGTH, 0), index)
    if (parseTask(bracketText, maxMinutes).itemisedMinutes !== null) return ';'
    if (separator !== '. ') return separator
    return isTask(trimClause(narrative.slice(index + separator.length))) ? ';' : separator
  })
}

// "And" never divides a clause: it joins the verbs of one task too often, as in "Review and revise".
function splitClauses(narrative: string): string[] {
  return narrative
    .split(CLAUSE_BOUNDARY)
    .map(trimClause)
    .filter((clause) => clause !== '')
    .flatMap(splitCommaList)
}

function splitCommaList(clause: string): string[] {
  const items = clause.split(', ').map(trimClause)
  return items.length >= MIN_COMMA_LIST_LENGTH && items.every(isTask) ? items : [clause]
}

function trimClause(clause: string): string {
  return clause.trim().replace(LEADING_CONJUNCTION, '').replace(/\.$/, '')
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
