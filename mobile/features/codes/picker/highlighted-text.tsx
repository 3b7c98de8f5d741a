import type { ReactElement } from 'react'
import { Text, type TextProps } from '@/components/ui/text'
import { splitByMatches } from '../search/highlight'

interface HighlightedTextProps extends Pick<TextProps, 'variant' | 'weight'> {
  text: string
  query: string
}

/** Goes inside a `Text` that has the same `variant` and `weight`. */
export function HighlightedText({ text, query, ...textProps }: HighlightedTextProps): ReactElement {
  return (
    <>
      {splitByMatches(text, query).map((segment, index) =>
        segment.isMatch ? (
          <Text key={index} {...textProps} color="link" className="underline">
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </>
  )
}
