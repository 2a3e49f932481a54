import { getLocales } from 'expo-localization'

export const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de'] as const

export type Language = (typeof LANGUAGES)[number]

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code)
}

/** The first of the phone's preferred languages that the app speaks, or English. */
export function deviceLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  )
}

/** Adds the phone's region where it has one for this language: en-GB writes dates its own way. */
export function regionalTag(language: string): string {
  const region = getLocales().find((locale) => locale.languageCode === language)?.regionCode
  return region ? `${language}-${region}` : language
}
