import { screen } from '@testing-library/react-native'

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name })
}
