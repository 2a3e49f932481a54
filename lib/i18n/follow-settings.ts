import { Platform } from 'react-native'

import { useSettings } from '@/lib/settings'

import { i18n } from './instance'
import type { Language } from './languages'

function speak(language: Language): void {
  void i18n.changeLanguage(language)
  // Screen readers and hyphenation go by the page's language.
  if (Platform.OS === 'web') document.documentElement.lang = language
}

speak(useSettings.getState().language)
useSettings.subscribe(({ language }, before) => {
  if (language !== before.language) speak(language)
})
