import { getLocales } from 'expo-localization'

import { deviceLanguage, regionalTag } from '@/lib/languages'
import { updateSettings } from '@/lib/settings'

import { i18n } from '.'

jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => []) }))

function phoneSpeaks(...tags: string[]) {
  const locales = tags.map((tag) => ({ languageCode: tag.slice(0, 2), regionCode: tag.slice(3) }))
  jest.mocked(getLocales).mockReturnValue(locales)
}

test.each([
  [['pt-PT', 'en-US'], 'pt'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es'],
  [['ja-JP'], 'en'],
])('a phone set to %j starts in %s', (tags, language) => {
  phoneSpeaks(...tags)
  expect(deviceLanguage()).toBe(language)
})

test("the phone's region applies only to its own language", () => {
  phoneSpeaks('en-GB')
  expect([regionalTag('en'), regionalTag('fr')]).toEqual(['en-GB', 'fr'])
})

test("the words follow the setting at once, with the language's own plurals", () => {
  const found = (count: number) => i18n.t('help:search.found', { count })
  updateSettings({ language: 'fr' })
  expect([0, 1, 2].map(found)).toEqual(['0 résultat', '1 résultat', '2 résultats'])
  updateSettings({ language: 'en' })
  expect([0, 1, 2].map(found)).toEqual(['0 results', '1 result', '2 results'])
})

test("a user's text stays text", () => {
  const query = '<b>R&B</b> {{count}} $t(main:mute)'
  expect(i18n.t('help:search.nothing', { query })).toContain(query)
})
