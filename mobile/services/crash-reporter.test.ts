import { getApps, type FirebaseApp } from '@react-native-firebase/app'
import {
  getCrashlytics,
  recordError,
  setAttribute,
  setUserId,
} from '@react-native-firebase/crashlytics'
import { createCrashReporter } from './crash-reporter'

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }))
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
  setUserId: jest.fn(),
}))

beforeEach(() => {
  jest.clearAllMocks()
  jest.mocked(getApps).mockReturnValue([{ name: '[DEFAULT]' } as FirebaseApp])
})

test('a build without a Firebase app never starts Crashlytics', () => {
  jest.mocked(getApps).mockReturnValue([])

  createCrashReporter().recordError(new Error('write failed'))

  expect(getCrashlytics).not.toHaveBeenCalled()
})

test('reports carry the user and firm ids', () => {
  createCrashReporter().setUser({ userId: 'user-1', firmId: 'northgate' })

  expect(setUserId).toHaveBeenCalledWith('crashlytics', 'user-1')
  expect(setAttribute).toHaveBeenCalledWith('crashlytics', 'firmId', 'northgate')
})

test('a null user clears both ids', () => {
  createCrashReporter().setUser(null)

  expect(setUserId).toHaveBeenCalledWith('crashlytics', '')
  expect(setAttribute).toHaveBeenCalledWith('crashlytics', 'firmId', '')
})

test('a thrown value that is not an Error is reported without its content', () => {
  createCrashReporter().recordError({ narrative: 'Call with client' })

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('thrown value of type object'))
})
