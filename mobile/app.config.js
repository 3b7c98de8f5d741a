const fs = require('node:fs')
const path = require('node:path')
const palettes = require('./lib/colors.json')
const { version } = require('./package.json')

const APP_ID = 'com.tenths.mobile'
const BUILD_NUMBER = Number(process.env.BUILD_NUMBER ?? 1)

const ANDROID_FIREBASE_FILE = './google-services.json'
const IOS_FIREBASE_FILE = './GoogleService-Info.plist'

// Firebase's config plugins fail without these files, which are not in the repository.
const hasFirebaseFile = [ANDROID_FIREBASE_FILE, IOS_FIREBASE_FILE].some((file) =>
  fs.existsSync(path.join(__dirname, file)),
)

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Tenths',
  slug: 'tenths',
  version,
  scheme: APP_ID,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: palettes.light.primary,
  icon: './assets/icon.png',
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    googleServicesFile: hasFirebaseFile ? ANDROID_FIREBASE_FILE : undefined,
    // A backup would copy client names and narratives to the user's Google account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: palettes.light.hero,
    },
    // Added by the Expo template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    googleServicesFile: hasFirebaseFile ? IOS_FIREBASE_FILE : undefined,
    config: { usesNonExemptEncryption: false },
  },
  plugins: [
    'expo-router',
    'expo-status-bar',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 112, backgroundColor: palettes.light.hero },
    ],
    './plugins/without-push-entitlement',
    ['expo-notifications', { icon: './assets/mark.png', color: palettes.light.primary }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Tenths uses the camera to photograph receipts for your expenses.',
        photosPermission: 'Tenths attaches the receipt photos you choose to your expenses.',
        microphonePermission: false,
      },
    ],
    // Firebase's iOS SDK requires frameworks.
    ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
    // The code lists of a firm with 100,000 matters take about 21 MB; Android's default is 6.
    ['./plugins/with-storage-size', { megabytes: 200 }],
    ...(hasFirebaseFile
      ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
      : []),
  ],
}
