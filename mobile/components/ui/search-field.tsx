import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from './icon'
import { IconButton } from './icon-button'
import { TextControl } from './text-control'

const MAX_QUERY_LENGTH = 200

interface SearchFieldProps {
  label: string
  value: string
  onChangeText(value: string): void
  placeholder?: string
  autoFocus?: boolean
}

export function SearchField({
  label,
  value,
  onChangeText,
  placeholder = label,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation()

  return (
    <TextControl
      role="searchbox"
      aria-label={label}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={
        <View className="pl-3">
          <Icon name="search" size={18} color="muted" />
        </View>
      }
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  )
}
