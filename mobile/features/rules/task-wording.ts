// Each check reads one task of a narrative. Firms disable a warning that has false positives, so
// the patterns are anchored to the start or the whole of the task and skip ambiguous text.

const TRAVEL =
  /^(?:(?:return )?travel(?:l?ed|l?ing)?(?: time)?|drive|drove|fly|flew) (?:to|from|back)\b|^return travel$/i
const WORK_AFTER_TRAVEL =
  /(?:\band|,) (?:attend|appear|argue|conduct|defend|inspect|meet|prepare|review)(?:e?d)? /i
const INCLUDED_TRAVEL =
  /^(?:attend|appear|meet|met).*\b(?:including|incl\.?|plus) (?:return )?travel(?: time)?(?:\)?$| to | from )/i

const COMMUNICATION =
  /^(?:(?:tele)?phone |video |conference |office |internal |team |attend |draft |exchange )?(?:call(?:s|ed)?|t\/c|(?:tele)?conferences?|confer|e-?mail(?:s|ed)?|meet(?:ings?)?|met|spoke|correspond(?:ence)?)\b( (?:with|to and from|to|from)\b)?(.*)$/i
const PARTY_WORD =
  /^(?:the|and|with|&|clients?|(?:co-)?counsel|opposing|general|local|outside|in-house|other|side|team|partner|associate|paralegal|experts?|witness|court|clerk|adjuster|insurer)$/i
// In a narrative that capitalises every word, only these tell a subject from a name.
const SUBJECT_WORD = /^(?:re\.?|about|on|discuss|approve|confirm|request|review|\w{5,}ing)$/i
const INITIAL = /^\p{Lu}\.$/u
// A full stop after a word longer than "Prof" ends a sentence, and the next can be the subject.
const NAME_WORD = /^\p{Lu}(?:['’]\p{Lu})?(?:\p{Ll}*|\p{Ll}{0,3}\.)$/u
const MAX_NAME_WORD_COUNT = 3

const GENERIC_OBJECT =
  '(?:the |various |misc\\.? |miscellaneous )?(?:files?|case|matters?|documents?|docs|e-?mails?|correspondence|issues?|items|tasks)'
const VAGUE_TASKS = [
  `(?:review(?:ed)?|work(?:ed)? on|handled?|attend(?:ed)? to|deal with|follow[- ]up on) ${GENERIC_OBJECT}`,
  '(?:various|misc\\.?|miscellaneous|general)(?: (?:matters|tasks|work|calls|e-?mails|issues))?',
  '(?:file|case|document) (?:review|management|work)',
  '(?:legal )?(?:research|services|work)',
  '(?:trial )?prep(?:aration)?',
  'follow[- ]up',
  'review',
  'attention to \\S+(?: \\S+)?',
]
const VAGUE_TASK = new RegExp(`^(?:${VAGUE_TASKS.join('|')})$`, 'i')

const CLERICAL_OPENERS = [
  'photocop(?:y|ied|ying)',
  'bates[- ](?:stamp|label|number)(?:l?ed)?',
  '(?:make|made) (?:copies|travel arrangements)',
  // "Scan production for privileged material" is a review.
  '(?:scan|scanned|print|printed|collate|collated) (?!.*\\bfor\\b)(?:\\S+ ){0,2}(?:documents|exhibits|copies|binders|bundles?|pleadings|originals)',
  '(?:print|scan|copy) and (?:collate|bind|mail|save|file|upload|tab|scan)',
  '(?:organi[sz]ed?|label(?:l?ed)?) (?:the |case |client )?(?:files?|binders?|boxes)',
  '(?:book(?:ed)?|arranged?|reserved?) (?:a |the )?(?:flights?|hotel|travel|courier|conference room|court reporter)',
  '(?:re)?scheduled? (?:a |the )?(?:meeting|call|conference room|court reporter)',
  'calendar(?:ed)? (?:\\S+ ){0,2}(?:deadlines?|dates?)',
  'updated? (?:the )?calendar',
]
const CLERICAL_TASK = new RegExp(`^(?:${CLERICAL_OPENERS.join('|')})\\b`, 'i')

export function isTravel(task: string): boolean {
  return TRAVEL.test(task)
}

/** Matches "Travel to and attend hearing" and "Attend hearing, including travel". */
export function hasTravelAndWork(task: string): boolean {
  return (isTravel(task) && WORK_AFTER_TRAVEL.test(task)) || INCLUDED_TRAVEL.test(task)
}

/** Whether `task` is a call, email or meeting followed by nothing but its participants. */
export function isMissingSubject(task: string): boolean {
  const [, preposition, remainder] = COMMUNICATION.exec(task) ?? []
  if (remainder === undefined) return false
  const otherWords = remainder.split(/[\s,]+/).filter((word) => word && !PARTY_WORD.test(word))
  // Without a preposition, capitals can name a document: "Email client Settlement Agreement".
  if (!preposition) return otherWords.length === 0
  const nameWords = otherWords.filter((word) => !INITIAL.test(word))
  return (
    nameWords.length <= MAX_NAME_WORD_COUNT &&
    nameWords.every((word) => NAME_WORD.test(word) && !SUBJECT_WORD.test(word))
  )
}

export function isVague(task: string): boolean {
  return VAGUE_TASK.test(task)
}

export function isClerical(task: string): boolean {
  return CLERICAL_TASK.test(task)
}
