import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/ui/text-field'
import { usePreferences } from '@/features/account/account-hooks'
import { expandAbbreviation } from '@/features/rules/abbreviations'
import { useEntryField } from '../editor-context'
import { MAX_INPUT_LENGTH } from '../form/form-values'
import { FormRow } from './form-row'
import { RecentTexts } from './recent-texts'
import { WarningBanners } from './warning-banners'

interface TextRowProps {
  name: 'narrative' | 'description'
  onSplit?: () => void
}

/** The narrative or description, with the matter's recent wording and the client's warnings. */
export function TextRow({ name, onSplit }: TextRowProps): ReactElement {
  const { t } = useTranslation('editor')
  const { abbreviations } = usePreferences()
  const { onChange, ...field } = useEntryField(name)

  return (
    <FormRow fieldNames={[name]}>
      <TextField
        {...field}
        multiline
        maxLength={MAX_INPUT_LENGTH}
        label={t(`fields.${name}`)}
        placeholder={field.isReadOnly ? undefined : t(`placeholders.${name}`)}
        onChangeText={(text) => onChange(expandAbbreviation(field.value, text, abbreviations))}
      />
      {!field.isReadOnly &&
        (field.value === '' ? (
          <RecentTexts onSelect={onChange} />
        ) : (
          <WarningBanners onSplit={onSplit} />
        ))}
    </FormRow>
  )
}
