import type { Day } from 'date-fns'
import type { ComponentType } from 'react'
import type { Clock } from '@/lib/clock'
import type { KeyValueStorage } from '@/lib/key-value-storage'

/** Everything the app needs from the device. An entry point builds it and passes it to `App`. */
export interface Services {
  apiUrl: string
  appState: AppStateMonitor
  appVersion: string
  authBrowser: AuthBrowser
  clock: Clock
  crashReporter: CrashReporter
  createWebSocket(url: string, protocols: string[]): WebSocketConnection
  crypto: CryptoProvider
  DateTimePicker: ComponentType<DateTimePickerProps>
  devicePolicy: DevicePolicy
  haptics: Haptics
  locale: DeviceLocale
  network: NetworkMonitor
  notifications: LocalNotifications
  photoPicker: PhotoPicker
  storage: KeyValueStorage
  tokenStore: TokenStore
}

export interface AppStateMonitor {
  /** Returns whether the app is in the foreground. */
  isActive(): boolean
  /** Calls `listener` on each change between the foreground and the background. */
  subscribe(listener: (isActive: boolean) => void): () => void
}

export interface AuthBrowser {
  redirectUri: string
  /** Resolves to the redirect URL, or to null if the browser closed without one. */
  openSignIn(url: string): Promise<string | null>
}

/** Never throws. An error's message is uploaded, so it must not contain client text. */
export interface CrashReporter {
  setUser(user: { userId: string; firmId: string } | null): void
  recordError(error: unknown): void
}

export interface CryptoProvider {
  createUuid(): string
  /** Returns 256 random bits as 64 hexadecimal digits. */
  createRandomToken(): string
  /** Resolves to the digest in unpadded base64url. */
  hashSha256(text: string): Promise<string>
}

export interface DateTimePickerProps {
  isOpen: boolean
  mode: 'date' | 'time'
  title: string
  value: Date
  onConfirm(value: Date): void
  onCancel(): void
}

export interface DeviceLocale {
  languageTag: string
  decimalSeparator: '.' | ','
  /** 0 is Sunday. */
  weekStartsOn: Day
}

export interface DevicePolicy {
  /** False on iOS, which has no device administrator permission. */
  isAdminSupported: boolean
  isAdminActive(): Promise<boolean>
  isPinSet(): Promise<boolean>
  isStorageEncrypted(): Promise<boolean>
  /** Shows the system prompt with `explanation`, and resolves when the user has answered it. */
  requestAdmin(explanation: string): Promise<void>
  /** An active administrator blocks uninstalling the app, so sign-out removes it. */
  removeAdmin(): Promise<void>
  openPinSettings(): Promise<void>
  openEncryptionSettings(): Promise<void>
}

export interface Haptics {
  playImpact(): void
  playSelection(): void
  playSuccess(): void
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

export interface LocalNotification {
  /** Scheduling an id again replaces the earlier notification. */
  id: string
  title: string
  body: string
  /** Without `at`, the notification is shown now, silently, and is ongoing on Android. */
  at?: Date
}

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>
  requestPermission(): Promise<NotificationPermission>
  openSettings(): Promise<void>
  scheduleNotification(notification: LocalNotification): Promise<void>
  /** Removes the notification whether it is scheduled or already shown. */
  cancelNotification(id: string): Promise<void>
  cancelAllNotifications(): Promise<void>
}

export interface NetworkMonitor {
  subscribe(listener: (isConnected: boolean) => void): () => void
}

export interface JpegOptions {
  /** A larger photo is scaled down to this area. */
  maxPixelCount: number
  /** From 0 to 1. */
  quality: number
}

/** `takePhoto` and `choosePhotos` resolve to temporary URIs, or to none if the user cancels. */
export interface PhotoPicker {
  /** Prompts if the system still allows it, and resolves to whether the camera may be used. */
  requestCameraPermission(): Promise<boolean>
  openSettings(): Promise<void>
  takePhoto(): Promise<string[]>
  choosePhotos(maxCount: number): Promise<string[]>
  /** Resolves once to the result that arrived after Android destroyed the app's activity, if any. */
  recoverPhotos(): Promise<string[]>
  /** Resolves to base64. The photo's metadata, including its location, is not copied. */
  encodeJpeg(uri: string, options: JpegOptions): Promise<string>
}

export interface TokenStore {
  getToken(): Promise<string | null>
  setToken(token: string): Promise<void>
  deleteToken(): Promise<void>
}

export type WebSocketConnection = Pick<WebSocket, 'onopen' | 'onmessage' | 'onclose' | 'close'>
