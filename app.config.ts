import { readdirSync } from 'node:fs'
import path from 'node:path'

import type { ExpoConfig } from 'expo/config'
import { require as requireSource } from 'tsx/cjs/api'

import { version } from './package.json'

// Expo compiles this file, but not the TypeScript that it imports.
const { PALETTES }: typeof import('./lib/theme/palette') = requireSource(
  './lib/theme/palette',
  __filename
)

const languages = readdirSync(path.join(__dirname, 'locales'), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name)

const VARIANTS = {
  development: { name: 'Feedback (Dev)', id: 'app.feedbacksuppression.dev', scheme: 'fsa-dev' },
  production: { name: 'Feedback Suppression', id: 'app.feedbacksuppression', scheme: 'fsa' },
}

const variantName = process.env.APP_VARIANT ?? 'production'
if (!Object.hasOwn(VARIANTS, variantName)) {
  throw new Error(`APP_VARIANT is "${variantName}". Use "development" or "production".`)
}
const variant = VARIANTS[variantName as keyof typeof VARIANTS]

function microphonePrompt(language: string): Record<string, string> {
  const strings: typeof import('./locales/en/system') = requireSource(
    `./locales/${language}/system`,
    __filename
  )
  return { NSMicrophoneUsageDescription: strings.default.microphonePrompt }
}

const config: ExpoConfig = {
  name: variant.name,
  slug: 'feedback-suppression-audio',
  version,
  scheme: variant.scheme,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(
    languages.map((language) => [language, { ios: microphonePrompt(language) }])
  ),
  ios: {
    bundleIdentifier: variant.id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: microphonePrompt('en'),
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: variant.id,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: PALETTES.light.accent,
    },
  },
  web: {
    bundler: 'metro',
    output: 'single',
    name: 'Feedback Suppression Audio',
    favicon: './assets/images/favicon.png',
  },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: PALETTES.light.paper,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: PALETTES.dark.paper },
      },
    ],
    './plugins/with-live-audio',
  ],
  experiments: { typedRoutes: true, baseUrl: process.env.WEB_BASE_URL },
}

export default config
