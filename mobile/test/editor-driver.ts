import { fireEventAsync, screen } from '@testing-library/react-native'
import type { Entry } from '@tenths/api-client'
import { renderApp, type RenderAppOptions, type TestApp } from './render-app'

/** Launches the app in the editor of `entry`, which the server holds. */
export function openEntry(entry: Entry, options: RenderAppOptions = {}): Promise<TestApp> {
  const entries = [entry, ...(options.entries ?? [])]
  return renderApp({ ...options, entries, url: `/${entry.kind}/${entry.id}` })
}

/** Replaces the text of the field labelled `label`, and leaves the field. */
export async function commitFieldText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(screen.getByLabelText(label), text)
  await fireEventAsync(screen.getByLabelText(label), 'blur')
}
