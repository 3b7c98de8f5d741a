const { execFileSync } = require('node:child_process')
const { createHash } = require('node:crypto')
const path = require('node:path')
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common')
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn')

const cssByPlatform = {}

function compileCss(filePath, platform) {
  cssByPlatform[platform] ??= execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli.js'), '--input', filePath],
    {
      cwd: path.dirname(filePath),
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    },
  )
  return cssByPlatform[platform]
}

/** Does for Jest what NativeWind's Metro plugin does, so that tests render with the real styles. */
module.exports = {
  // The output depends on class names in other files, so the cache key hashes the compiled CSS.
  getCacheKey(_source, filePath, { transformerConfig }) {
    return createHash('sha1').update(compileCss(filePath, transformerConfig.platform)).digest('hex')
  },
  process(_source, filePath, { transformerConfig }) {
    const styles = cssToReactNativeRuntime(compileCss(filePath, transformerConfig.platform), {
      ...cssToReactNativeRuntimeOptions,
      inlineRem: 16,
    })
    return {
      code: `
        require('react-native-css-interop/dist/runtime/components')
        require('react-native-css-interop/dist/runtime/native/styles').injectData(${JSON.stringify(styles)})
      `,
    }
  },
}
