const defaultTheme = require('tailwindcss/defaultTheme')
const plugin = require('tailwindcss/plugin')

const { FONTS } = require('./lib/theme/font-families')
const { PALETTES } = require('./lib/theme/palette')

const mapEntries = (object, change) => Object.fromEntries(Object.entries(object).map(change))
const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16))
const variables = (palette) =>
  mapEntries(palette, ([token, hex]) => [`--${token}`, channels(hex).join(' ')])
const inPixels = (length) => (length.endsWith('rem') ? `${parseFloat(length) * 16}px` : length)

const browserBase = {
  html: { colorScheme: 'light dark', backgroundColor: 'rgb(var(--paper))' },
  ':focus-visible': { outline: '2px solid rgb(var(--accent))', outlineOffset: '2px' },
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // The variables below follow the system. NativeWind's `media` mode throws in the browser.
  darkMode: 'class',
  corePlugins: { fontWeight: false },
  future: { hoverOnlyWhenSupported: true },
  theme: {
    colors: {
      transparent: 'transparent',
      black: '#000000',
      ...mapEntries(PALETTES.light, ([token]) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
    },
    // Only text follows the reader's text size, in the browser as on a phone.
    spacing: mapEntries(defaultTheme.spacing, ([step, length]) => [step, inPixels(length)]),
    borderRadius: {
      none: '0px',
      sm: '4px',
      DEFAULT: '6px',
      md: '8px',
      lg: '10px',
      xl: '14px',
      full: '9999px',
    },
    extend: { fontFamily: mapEntries(FONTS, ([name, family]) => [name, [family]]) },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': variables(PALETTES.light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(PALETTES.dark) },
        ...((process.env.NATIVEWIND_OS ?? 'web') === 'web' && browserBase),
      })
    ),
  ],
}
