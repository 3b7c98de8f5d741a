// Generates the native projects in a temporary copy and checks them. Needs no native SDK.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY, runCommand } from './run-command'

const PREBUILD_INPUTS = [
  'app.config.js',
  'assets',
  'lib/colors.json',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
]

const projectDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tenths-prebuild-'))

function readProjectFile(filePath: string): string {
  return fs.readFileSync(path.join(projectDirectory, filePath), 'utf8')
}

function runAutolinking(command: string, platform: string): string {
  return runCommand(
    'expo-modules-autolinking',
    [command, '--platform', platform, '--json'],
    projectDirectory,
  )
}

function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]).sort()
}

before(() => {
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(MOBILE_DIRECTORY, input), path.join(projectDirectory, input), {
      recursive: true,
    })
  }
  fs.symlinkSync(NODE_MODULES_DIRECTORY, path.join(projectDirectory, 'node_modules'))
  runCommand('expo', ['prebuild', '--no-install'], projectDirectory)
})

after(() => fs.rmSync(projectDirectory, { recursive: true }))

test('the Android app manifest requests only the permissions in use', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml')

  assert.deepEqual(
    listCaptures(manifest, /<uses-permission android:name="([^"]+)"(?![^>]*"remove")/g),
    [
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      // The camera needs it on Android 9 and earlier.
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  )
})

test('Android backups are disabled', () => {
  assert.match(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /android:allowBackup="false"/,
  )
})

test('Android storage is large enough for the code lists', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m)
})

test('Android handles the sign-in redirect scheme', () => {
  assert.match(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /android:scheme="com\.tenths\.mobile"/,
  )
})

test('iOS describes only the permissions in use', () => {
  assert.deepEqual(
    listCaptures(readProjectFile('ios/Tenths/Info.plist'), /<key>(\w+UsageDescription)</g),
    ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
  )
})

test('iOS has no push notification entitlement', () => {
  assert.doesNotMatch(readProjectFile('ios/Tenths/Tenths.entitlements'), /aps-environment/)
})

test('iOS uploads no symbols in a build without Firebase', () => {
  assert.doesNotMatch(runAutolinking('react-native-config', 'ios'), /Crashlytics Configuration/)
})

test('Android links the DevicePolicy module', () => {
  assert.match(
    runAutolinking('resolve', 'android'),
    /"com\.tenths\.devicepolicy\.DevicePolicyModule"/,
  )
})

test('iOS links the DevicePolicy module', () => {
  assert.match(runAutolinking('resolve', 'apple'), /"DevicePolicyModule"/)
})
