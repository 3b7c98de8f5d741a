import { convertHoursToMinutes } from './hours'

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
  'draft(?:ed)?',
  'drive',
  'edit(?:ed)?',
  'e-?mail(?:s|ed)?',
  'finali[sz]ed?',
  'interview(?:ed)?',
  '(?:legal )?research(?:ed)?',
  '(?:meet|meeting|met) with',
  'negotiated?',
  'organi[sz]ed?',
  'outlined?',
  'photocopy',
  'prepared?',
  '(?:return )?travel(?:l?ed)?',
  'review(?:ed)?',
  'revised?',
  'scan',
  '(?:tele)?phoned?',
  't/c',
  'teleconference',
  'work(?:ed)? on',
  'write',
]
const TASK_OPENER = new RegExp(`^(?:${TASK_OPENERS.join('|')})\\b`, 'i')

const ITEMISED_HOURS = /\s?[([](\d{0,2}[.,]\d{1,2}) ?(?:h|hrs?)?[)\]]$/i
// A full stop ends a clause only after a whole word, so "Mr. Call" and "J. Draft" stay intact.
const CLAUSE_BOUNDARY = /[;\n]|(?<=[a-z]{4})\. |(?<=[.,]\d{1,2}[)\]])[.,]? /
const LEADING_CONJUNCTION = /^(?:and|then) /i
const MIN_COMMA_LIST_LENGTH = 3

/** Divides a narrative into its separate tasks. A doubtful clause stays with the task before it. */
export function findNarrativeTasks(narrative: string): NarrativeTask[] {
  const tasks: NarrativeTask[] = []
  for (const clause of splitClauses(narrative)) {
    const task = parseTask(clause)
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
  return !isTask(task.text) || /(?<!\bre): /i.test(previous.text)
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

function parseTask(clause: string): NarrativeTask {
  const hours = ITEMISED_HOURS.exec(clause)?.[1]
  return {
    text: clause.replace(ITEMISED_HOURS, ''),
    itemisedMinutes: hours ? convertHoursToMinutes(hours.replace(',', '.')) : null,
  }
}
