// Hermes has no Intl.PluralRules.
import 'intl-pluralrules'

import { createInstance } from 'i18next'
import { initReactI18next } from 'react-i18next'

import { deviceLanguage } from '@/lib/languages'
import { resources, type Strings } from '@/locales'

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common'
    resources: Strings
  }
}

export const i18n = createInstance()

void i18n.use(initReactI18next).init({
  resources,
  lng: deviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React never reads a string as markup, and escaping would garble names such as "R&B".
  interpolation: { escapeValue: false },
})
