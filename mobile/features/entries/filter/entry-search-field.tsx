import { startTransition, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { SearchField } from '@/components/ui/search-field'

/** Holds its own text, so that a keystroke is shown without waiting for the list to render. */
export function EntrySearchField({ onSearch }: { onSearch(query: string): void }): ReactElement {
  const { t } = useTranslation('entries')
  const [text, setText] = useState('')

  function changeText(nextText: string): void {
    setText(nextText)
    startTransition(() => onSearch(nextText))
  }

  return <SearchField label={t('search')} value={text} onChangeText={changeText} />
}
