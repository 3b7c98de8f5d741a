import { parseApiUrl } from './api-url'

test('an https URL is returned without its trailing slash', () => {
  expect(parseApiUrl('https://time.example.com/')).toBe('https://time.example.com')
})

test.each(['http://time.example.com', 'time.example.com', 'https://', '', undefined])(
  '%p is refused with the name of the variable',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https URL')
  },
)
