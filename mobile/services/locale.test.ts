import { readDeviceLocale } from './locale'

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'pt-BR', decimalSeparator: ',' }],
  getCalendars: () => [{ firstWeekday: 1 }],
}))

test('a week that starts on Sunday has weekStartsOn 0', () => {
  expect(readDeviceLocale()).toEqual({
    languageTag: 'pt-BR',
    decimalSeparator: ',',
    weekStartsOn: 0,
  })
})
