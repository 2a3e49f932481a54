import { useTranslation } from 'react-i18next'

import { createFormat, type Format } from './format'
import { regionalTag } from './languages'

// Intl's formatters are slow to build, and a screen of notches asks for dozens.
const formats: Record<string, Format> = {}

export function formatFor(language: string): Format {
  return (formats[language] ??= createFormat(regionalTag(language)))
}

/** The same object until the language changes. */
export function useFormat(): Format {
  return formatFor(useTranslation().i18n.language)
}
