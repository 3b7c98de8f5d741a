import { foldText } from '@/lib/fold-text'
import { buildNumberKey, splitWords } from './tokenize'

/** Without a separator, `10234` must not be read as client 1023, matter 0004. */
const MIN_UNSEPARATED_MATTER_LENGTH = 3

/** Both keys are results of `buildNumberKey`. */
interface FullNumber {
  clientKey: string
  matterKey: string
}

/**
 * Lists the ways to read `query` as a client number followed by a matter number. It divides at a
 * separator, or at any character if it has none.
 */
export function parseFullNumbers(query: string): FullNumber[] {
  const words = splitWords(foldText(query))
  const text = words.join(' ')
  const fullNumbers: FullNumber[] = []
  for (let offset = 1; offset < text.length; offset++) {
    const canDivide =
      words.length > 1
        ? text[offset] === ' '
        : text.length - offset >= MIN_UNSEPARATED_MATTER_LENGTH
    if (!canDivide) continue
    fullNumbers.push({
      clientKey: buildNumberKey(text.slice(0, offset)),
      matterKey: buildNumberKey(text.slice(offset)),
    })
  }
  return fullNumbers
}
