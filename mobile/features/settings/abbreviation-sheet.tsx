import { revalidateLogic, useForm } from '@tanstack/react-form'
import type { Abbreviation } from '@tenths/api-client'
import { useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import { TextField } from '@/components/ui/text-field'
import { useToast } from '@/components/ui/toast'
import { useAccount } from '@/features/account/account-context'
import { usePreferences } from '@/features/account/account-hooks'
import {
  createAbbreviationSchema,
  MAX_EXPANSION_LENGTH,
  MAX_SHORTCUT_LENGTH,
} from './abbreviation-form'
import {
  hasShortcut,
  MAX_ABBREVIATION_COUNT,
  putAbbreviation,
  removeAbbreviation,
} from './abbreviation-list'
import { FormSheet } from './form-sheet'
import { useUpdatePreferences } from './use-update-preferences'

export const EMPTY_ABBREVIATION: Abbreviation = { shortcut: '', expansion: '' }

interface AbbreviationSheetProps {
  /** `EMPTY_ABBREVIATION` adds a new one. */
  original: Abbreviation
  onClose: () => void
}

/** Open for as long as it is mounted, so that each opening starts from `original`. */
export function AbbreviationSheet({ original, onClose }: AbbreviationSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common'])
  const { syncedPreferences } = useAccount()
  const updatePreferences = useUpdatePreferences()
  const showToast = useToast()
  const expansionInputRef = useRef<TextInput>(null)
  const otherAbbreviations = removeAbbreviation(usePreferences().abbreviations, original.shortcut)
  const isNew = original === EMPTY_ABBREVIATION

  const form = useForm({
    defaultValues: original,
    validationLogic: revalidateLogic(),
    validators: {
      onDynamic: createAbbreviationSchema(
        otherAbbreviations,
        t('abbreviations.errors', { returnObjects: true }),
      ),
    },
    async onSubmit({ value }) {
      if (await saveAbbreviation(value)) onClose()
    },
  })

  /** Checks the limit against the stored list, which can fill up before Save or Undo is pressed. */
  async function saveAbbreviation(abbreviation: Abbreviation): Promise<boolean> {
    let exceedsLimit = false
    const isStored = await updatePreferences((preferences) => {
      const abbreviations = putAbbreviation(
        removeAbbreviation(preferences.abbreviations, original.shortcut),
        abbreviation,
      )
      exceedsLimit = abbreviations.length > MAX_ABBREVIATION_COUNT
      return exceedsLimit ? {} : { abbreviations }
    })
    if (!exceedsLimit) return isStored
    showToast({
      message: t('abbreviations.limitExceeded', { limit: MAX_ABBREVIATION_COUNT }),
      tone: 'error',
    })
    return false
  }

  async function deleteAbbreviation(): Promise<void> {
    const isDeleted = await updatePreferences(({ abbreviations }) => ({
      abbreviations: removeAbbreviation(abbreviations, original.shortcut),
    }))
    if (!isDeleted) return
    onClose()
    showToast({
      message: t('abbreviations.deleted'),
      action: { label: t('common:undo'), onPress: restoreAbbreviation },
    })
  }

  /** An abbreviation that has reused the shortcut since the deletion is not overwritten. */
  async function restoreAbbreviation(): Promise<void> {
    const { shortcut } = original
    if (hasShortcut(syncedPreferences.getSnapshot().abbreviations, shortcut)) {
      showToast({ message: t('abbreviations.notRestored', { shortcut }), tone: 'error' })
      return
    }
    await saveAbbreviation(original)
  }

  return (
    <FormSheet
      hasChanges={() => !form.state.isDefaultValue}
      onClose={onClose}
      title={t(isNew ? 'abbreviations.newTitle' : 'abbreviations.editTitle')}
      onConfirm={form.handleSubmit}
      alternative={isNew ? undefined : { label: t('common:delete'), onPress: deleteAbbreviation }}
    >
      <form.Field name="shortcut">
        {(field) => (
          <TextField
            label={t('abbreviations.shortcut')}
            placeholder={t('abbreviations.shortcutPlaceholder')}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]?.message}
            maxLength={MAX_SHORTCUT_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus={isNew}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => expansionInputRef.current?.focus()}
          />
        )}
      </form.Field>
      <form.Field name="expansion">
        {(field) => (
          <TextField
            ref={expansionInputRef}
            label={t('abbreviations.expansion')}
            placeholder={t('abbreviations.expansionPlaceholder')}
            value={field.state.value}
            onChangeText={field.handleChange}
            error={field.state.meta.errors[0]?.message}
            maxLength={MAX_EXPANSION_LENGTH}
            multiline
          />
        )}
      </form.Field>
    </FormSheet>
  )
}
