// Exports the production bundles and checks what they contain.
import assert from 'node:assert/strict'
import fs from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import { MOBILE_DIRECTORY, runCommand } from './run-command'

const DEV_SOURCE_PATTERN = /\/mobile\/(dev|test)\/|\/node_modules\/msw\//

const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'tenths-export-'))

function readOutputJson<Value>(filePath: string): Value {
  return JSON.parse(fs.readFileSync(path.join(outputDirectory, filePath), 'utf8'))
}

type Platform = 'android' | 'ios'

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>
}

function listBundleSources(platform: Platform): string[] {
  const { bundle } = readOutputJson<ExportMetadata>('metadata.json').fileMetadata[platform]
  return readOutputJson<{ sources: string[] }>(`${bundle}.map`).sources
}

before(() => {
  // The Hermes compiler has no build for Linux on Arm, hence --no-bytecode.
  const options = ['--no-bytecode', '--source-maps', '--output-dir', outputDirectory]
  runCommand('expo', ['export', '-p', 'android', '-p', 'ios', ...options], MOBILE_DIRECTORY)
})

after(() => fs.rmSync(outputDirectory, { recursive: true }))

for (const platform of ['android', 'ios'] as const) {
  test(`the ${platform} bundle starts from the production entry point`, () => {
    assert.ok(listBundleSources(platform).some((source) => source.endsWith('/mobile/index.ts')))
  })

  test(`the ${platform} bundle contains no dev or test code`, () => {
    assert.deepEqual(
      listBundleSources(platform).filter((source) => DEV_SOURCE_PATTERN.test(source)),
      [],
    )
  })

  test(`the app adds three fonts to the ${platform} bundle`, () => {
    // expo-router always bundles Material Symbols on Android, for its native tabs.
    const fontPaths = listBundleSources(platform).filter(
      (source) => source.endsWith('.ttf') && !source.includes('MaterialSymbols'),
    )

    assert.deepEqual(fontPaths.map((fontPath) => path.basename(fontPath)).sort(), [
      'IBMPlexSans_400Regular.ttf',
      'IBMPlexSans_600SemiBold.ttf',
      'Ionicons.ttf',
    ])
  })
}
