import type { ReactElement } from 'react'
import { ClientField } from '@/features/codes/client-field'
import type { CodeChange } from '@/features/codes/code-selection'
import { MatterField } from '@/features/codes/matter-field'
import { useEditor, useEntryField } from '../editor-context'
import { changeClientOrMatter } from '../form/code-changes'
import { replaceValues } from '../use-entry-form'
import { useFormContext } from '../use-form-context'
import { FormRow } from './form-row'

export function ClientMatterRows(): ReactElement {
  const { form, entry } = useEditor()
  const context = useFormContext()
  const client = useEntryField('clientId')
  const matter = useEntryField('matterId')

  function applyChange(change: CodeChange): void {
    replaceValues(form, changeClientOrMatter(form.state.values, change, context))
  }

  return (
    <>
      <FormRow fieldNames={['clientId']}>
        <ClientField
          {...client}
          labels={entry?.labels}
          onChange={(clientId) => applyChange({ clientId })}
        />
      </FormRow>
      <FormRow fieldNames={['matterId']}>
        <MatterField
          {...matter}
          clientId={client.value}
          labels={entry?.labels}
          onChange={(matterId) => applyChange({ matterId })}
        />
      </FormRow>
    </>
  )
}
