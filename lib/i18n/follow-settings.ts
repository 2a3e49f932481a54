import { Platform } from 'react-native'

import type { Language } from '@/lib/languages'
import { useSettings } from '@/lib/settings'

import { i18n } from './instance'

function speak(language: Language): void {
  void i18n.changeLanguage(language)
  // Screen readers and hyphenation go by the page's language.
  if (Platform.OS === 'web') document.documentElement.lang = language
}

speak(useSettings.getState().language)
useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) speak(language)
})
