import { createHash, randomBytes, randomUUID } from 'node:crypto'
import { Platform } from 'react-native'
import { createFakeDevicePolicy, type FakeDevicePolicy } from '@/dev/fake-device-policy'
import { createFakeNotifications, type FakeNotifications } from '@/dev/fake-notifications'
import { TextDateTimePicker } from '@/dev/text-date-time-picker'
import { createObservable } from '@/lib/observable'
import type {
  AuthBrowser,
  CrashReporter,
  Haptics,
  PhotoPicker,
  Services,
  TokenStore,
} from '@/services/services'
import {
  createFakeAppState,
  createFakeNetwork,
  type FakeAppState,
  type FakeNetwork,
} from './fake-monitors'
import { createMemoryStorage } from './memory-storage'

/** 14:30 local time on Friday 22 January 2027. */
export const TEST_NOW = new Date(2027, 0, 22, 14, 30)

export interface TestServices extends Services {
  appState: FakeAppState
  authBrowser: jest.Mocked<AuthBrowser>
  crashReporter: jest.Mocked<CrashReporter>
  devicePolicy: FakeDevicePolicy
  haptics: jest.Mocked<Haptics>
  network: FakeNetwork
  notifications: FakeNotifications
  photoPicker: jest.Mocked<PhotoPicker>
  setNow(now: Date): void
}

function createMemoryTokenStore(): TokenStore {
  const token = createObservable<string | null>(null)
  return {
    getToken: async () => token.getSnapshot(),
    setToken: async (value) => token.setSnapshot(value),
    deleteToken: async () => token.setSnapshot(null),
  }
}

/** Builds in-memory services whose clock is fixed at `TEST_NOW`. */
export function createTestServices(overrides: Partial<Services> = {}): TestServices {
  const now = createObservable(TEST_NOW)

  const services: TestServices = {
    apiUrl: 'https://api.tenths.test',
    appState: createFakeAppState({ isActive: true }),
    appVersion: '0.1.0',
    authBrowser: {
      redirectUri: 'com.tenths.mobile://auth/callback',
      openSignIn: jest.fn().mockResolvedValue(null),
    },
    clock: now.getSnapshot,
    crashReporter: { setUser: jest.fn(), recordError: jest.fn() },
    createWebSocket: () => ({ onopen: null, onmessage: null, onclose: null, close() {} }),
    crypto: {
      createUuid: () => randomUUID(),
      createRandomToken: () => randomBytes(32).toString('hex'),
      hashSha256: async (text) => createHash('sha256').update(text).digest('base64url'),
    },
    DateTimePicker: TextDateTimePicker,
    devicePolicy: createFakeDevicePolicy({
      storage: createMemoryStorage(),
      isAdminSupported: Platform.OS === 'android',
    }),
    haptics: { playImpact: jest.fn(), playSelection: jest.fn(), playSuccess: jest.fn() },
    locale: { languageTag: 'en-GB', decimalSeparator: '.', weekStartsOn: 1 },
    network: createFakeNetwork({ isConnected: true }),
    notifications: createFakeNotifications(),
    photoPicker: {
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
      takePhoto: jest.fn().mockResolvedValue(['file:///camera.jpg']),
      choosePhotos: jest.fn().mockResolvedValue(['file:///library.jpg']),
      recoverPhotos: jest.fn().mockResolvedValue([]),
      encodeJpeg: jest.fn().mockResolvedValue('/9j/4AAQ'),
    },
    setNow: now.setSnapshot,
    storage: createMemoryStorage(),
    tokenStore: createMemoryTokenStore(),
  }

  return Object.assign(services, overrides)
}
