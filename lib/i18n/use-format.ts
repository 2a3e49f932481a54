import { useTranslation } from 'react-i18next'

import { regionalTag } from '@/lib/languages'

import { createFormat, type Format } from './format'

// Intl's formatters are slow to build, and a screen of notches asks for dozens.
const formats: Record<string, Format> = {}

/** The same object until the language changes. */
export function useFormat(): Format {
  const { language } = useTranslation().i18n
  return (formats[language] ??= createFormat(regionalTag(language)))
}
