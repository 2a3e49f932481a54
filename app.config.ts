import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const VARIANTS = {
  development: { name: 'Feedback (Dev)', id: 'app.feedbacksuppression.dev', scheme: 'fsa-dev' },
  production: { name: 'Feedback Suppression', id: 'app.feedbacksuppression', scheme: 'fsa' },
}

const variantName = process.env.APP_VARIANT ?? 'production'
if (!Object.hasOwn(VARIANTS, variantName)) {
  throw new Error(`APP_VARIANT is "${variantName}". Use "development" or "production".`)
}
const variant = VARIANTS[variantName as keyof typeof VARIANTS]

const config: ExpoConfig = {
  name: variant.name,
  slug: 'feedback-suppression-audio',
  version,
  scheme: variant.scheme,
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: variant.id, supportsTablet: true },
  android: { package: variant.id, allowBackup: false },
  web: { bundler: 'metro', output: 'single', name: 'Feedback Suppression Audio' },
  plugins: ['expo-router'],
  experiments: { typedRoutes: true },
}

export default config
