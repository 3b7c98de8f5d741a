import 'react-native-gesture-handler/jestSetup'
import '../global.css'
import '@/lib/i18n/i18n'
import { Dimensions } from 'react-native'

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10

// The preset wraps `Date.now` in `jest.fn`, which would record each of React's calls per component.
performance.now = Date.now

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
)

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// The app loads its fonts before the first render, so icons never load one themselves.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }))

// Jest performs no layout, and FlashList renders no rows in a viewport of size zero.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 2000 }
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 60 }),
  }
})

// React Native's default for Jest is 750 points wide with 200% text.
const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 }

beforeEach(() => Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS }))
