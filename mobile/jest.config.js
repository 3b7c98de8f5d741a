const os = require('node:os')
const path = require('node:path')

// Packages outside jest-expo's allowlist that ship ESM only.
const ESM_PACKAGES = [
  'rettime',
  'until-async',
  '@open-draft/deferred-promise',
  'fractional-indexing',
  '@shopify/flash-list',
].join('|')

const PATH_ALIAS = { '^@/(.*)$': '<rootDir>/$1' }

/** A project without the React Native environment, whose `fetch` cannot reach a real server. */
function createNodeProject(displayName, options) {
  return {
    displayName,
    testEnvironment: 'node',
    transform: {
      '\\.m?[jt]sx?$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(.*/node_modules/)?(${ESM_PACKAGES}))`],
    moduleNameMapper: PATH_ALIAS,
    ...options,
  }
}

function createPlatformProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const [nodeModulesPattern, ...otherPatterns] = preset.transformIgnorePatterns
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    transform: {
      '\\.css$': ['<rootDir>/test/css-transformer.js', { platform }],
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
    },
    transformIgnorePatterns: [
      nodeModulesPattern.replace('(?!(', `(?!((.*/node_modules/)?(${ESM_PACKAGES})|`),
      ...otherPatterns,
    ],
    moduleNameMapper: {
      ...PATH_ALIAS,
      // msw exports ./node as null under the react-native condition.
      '^msw/node$': path.join(require.resolve('msw/package.json'), '../lib/node/index.js'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  }
}

module.exports = {
  projects: [
    createNodeProject('unit', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/server/'],
    }),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('server', { testMatch: ['<rootDir>/test/server/**/*.test.ts'] }),
  ],
  // The default, one less than the core count, leaves half of a two-core machine idle.
  maxWorkers: Math.min(os.availableParallelism(), 4),
  // A worker retains memory from every screen suite that it has run. Freeing a large heap also
  // delays its exit, and after 500 ms Jest warns that the worker "failed to exit gracefully".
  workerIdleMemoryLimit: '700MB',
  // The first screen test of a run also waits for Babel to compile React Native.
  testTimeout: 120_000,
}
