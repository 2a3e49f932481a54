import './follow-settings'

export type { Format, NumberOptions } from './format'
export { i18n } from './instance'
export { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/languages'
export { useFormat } from './use-format'
