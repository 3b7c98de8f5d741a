import { Fragment, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../data/empty-state'
import { ListGroup } from '../data/list-group'
import { getListPosition, ListItem } from '../data/list-item'
import { ListRow } from '../data/list-row'
import { RecyclingList } from '../data/recycling-list'
import { filterOptions, type Option } from './filter-options'
import { Icon } from './icon'
import { SearchField } from './search-field'
import { Sheet, type SheetProps } from './sheet'
import { Text } from './text'

const MAX_OPTIONS_WITHOUT_SEARCH = 8
const NO_VALUE = ''

interface OptionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title'> {
  options: readonly Option[]
  selectedValue?: string | null
  onSelect(value: string): void
  /** Adds a first option, None, that calls it. */
  onClear?(): void
  emptyMessage?: string
}

interface OptionListProps {
  options: readonly Option[]
  renderOption(option: Option): ReactElement
  emptyMessage: string
}

export function OptionSheet({
  options,
  selectedValue,
  onSelect,
  onClear,
  emptyMessage,
  ...sheetProps
}: OptionSheetProps): ReactElement {
  const { t } = useTranslation()
  const isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH
  const OptionList = isSearchable ? SearchableOptionList : ShortOptionList

  function selectOption({ value }: Option): void {
    sheetProps.onClose()
    if (onClear && value === NO_VALUE) onClear()
    else onSelect(value)
  }

  function renderOption(option: Option): ReactElement {
    const isSelected = option.value === (selectedValue ?? NO_VALUE)
    return (
      <ListRow
        title={<Text weight={isSelected ? 'semibold' : 'regular'}>{option.label}</Text>}
        value={isSelected && <Icon name="checkmark" color="link" />}
        isSelected={isSelected}
        onPress={() => selectOption(option)}
      />
    )
  }

  return (
    <Sheet {...sheetProps} size={isSearchable ? 'full' : 'content'}>
      <OptionList
        options={onClear ? [{ value: NO_VALUE, label: t('none') }, ...options] : options}
        renderOption={renderOption}
        emptyMessage={emptyMessage ?? t('noMatches')}
      />
    </Sheet>
  )
}

function ShortOptionList({ options, renderOption, emptyMessage }: OptionListProps): ReactElement {
  if (options.length === 0) return <EmptyState icon="search" message={emptyMessage} />
  return (
    <ListGroup>
      {options.map((option) => (
        <Fragment key={option.value}>{renderOption(option)}</Fragment>
      ))}
    </ListGroup>
  )
}

function SearchableOptionList({
  options,
  renderOption,
  emptyMessage,
}: OptionListProps): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const matches = filterOptions(options, query)

  return (
    <>
      <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      <RecyclingList
        data={matches}
        keyExtractor={(option) => option.value}
        renderItem={({ item, index }) => (
          <ListItem position={getListPosition(index, matches.length)}>
            {renderOption(item)}
          </ListItem>
        )}
        ListEmptyComponent={
          <EmptyState icon="search" title={emptyMessage} message={t('noMatchesHint')} />
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 12 }}
      />
    </>
  )
}
