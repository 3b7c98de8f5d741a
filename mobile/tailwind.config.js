const path = require('node:path')
const palettes = require('./lib/colors.json')
const fontFamilies = require('./lib/font-families.json')

function convertHexToChannels(hex) {
  return [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16)).join(' ')
}

function buildColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hex]) => [`--color-${token}`, convertHexToChannels(hex)]),
  )
}

module.exports = {
  // An absolute glob, because Tailwind also runs with dev/ as its working directory.
  content: [path.join(__dirname, '{app,components,features,services}/**/*.{ts,tsx}')],
  // 'media' throws in the browser preview. The variables below still follow the system setting.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      colors: Object.fromEntries(
        Object.keys(palettes.light).map((token) => [
          token,
          `rgb(var(--color-${token}) / <alpha-value>)`,
        ]),
      ),
      fontFamily: { sans: [fontFamilies.regular], 'sans-semibold': [fontFamilies.semibold] },
      fontSize: {
        timer: ['44px', '52px'],
        display: ['34px', '42px'],
        title: ['26px', '32px'],
        heading: ['19px', '25px'],
        body: ['15px', '21px'],
        dense: ['14px', '19px'],
        small: ['13px', '18px'],
        caption: ['12px', '16px'],
        // No line height: iOS misaligns a single-line TextInput that has one.
        field: '15px',
        'field-large': '19px',
      },
      borderRadius: { control: '12px', hero: '18px', sheet: '28px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': buildColorVariables(palettes.light),
        '@media (prefers-color-scheme: dark)': { ':root': buildColorVariables(palettes.dark) },
      }),
  ],
}
