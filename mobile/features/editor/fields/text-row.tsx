import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextField } from '@/components/ui/text-field'
import { expandAbbreviation } from '@/features/rules/abbreviations'
import { useEditor, useEntryField } from '../editor-context'
import { completeText } from '../form/build-entry'
import { MAX_INPUT_LENGTH } from '../form/form-values'
import { useFormContext } from '../use-form-context'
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
  const { form } = useEditor()
  const context = useFormContext()
  const { onChange, ...field } = useEntryField(name)

  return (
    <FormRow fieldNames={[name]}>
      <TextField
        {...field}
        multiline
        maxLength={MAX_INPUT_LENGTH}
        label={t(`fields.${name}`)}
        placeholder={t(`placeholders.${name}`)}
        onChangeText={(text) =>
          onChange(expandAbbreviation(field.value, text, context.abbreviations))
        }
        onBlur={() => onChange(completeText(form.state.values, context))}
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
