import { screen } from '@testing-library/react-native'
import { getButton } from './queries'
import type { TestApp } from './render-app'

/** Presses the button and waits for the writes and the sync that it starts. */
export async function pressButton(app: TestApp, name: string | RegExp): Promise<void> {
  await app.user.press(getButton(name))
  await app.waitForIdle()
}

export async function pressButtons(app: TestApp, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await pressButton(app, name)
}

export async function fillField(app: TestApp, label: string, text: string): Promise<void> {
  await app.user.paste(screen.getByLabelText(label), text)
}

export async function findFirm(app: TestApp, identifier: string): Promise<void> {
  await fillField(app, 'Firm identifier', identifier)
  await pressButton(app, 'Find firm')
}

/** Goes from Firm connect to Sign in. */
export async function connectFirm(app: TestApp): Promise<void> {
  await findFirm(app, 'northgate')
  await pressButton(app, 'Continue to sign in')
}
