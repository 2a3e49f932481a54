import { i18n, LANGUAGES } from '@/lib/i18n'

import { readArticles } from './articles'
import { createHelpSearch } from './search'

const articlesIn = (language: string) => readArticles(i18n.getFixedT(language, 'help'))
const find = (language: string, query: string) =>
  createHelpSearch(articlesIn(language))(query).map(({ id }) => id)

test.each([
  ['en', 'no sound', 'noSound'],
  ['en', '  BLUETOOTH ', 'bluetooth'],
  ['en', 'bluetoth', 'bluetooth'],
  ['en', 'latency', 'echo'],
  ['en', 'holding back', 'holdingBack'],
  ['en', 'needs 48000 Hz!', 'sampleRate'],
  ['en', 'direct monitor', 'wiring'],
  ['en', 'why does my voice sound hollow?', 'hollow'],
  ['en', 'limi', 'limiter'],
  ['fr', 'pas de son', 'noSound'],
  ['fr', 'echantillonnage', 'sampleRate'],
  ['es', 'no hay sonido', 'noSound'],
  ['es', '¿por qué hay eco?', 'echo'],
  ['de', 'warum pfeift es immer?', 'stillRings'],
  ['pt', 'nao perturbe', 'phone'],
  ['de', 'kein Ton', 'noSound'],
  ['de', 'Mischpult', 'mixer'],
])('in %s, "%s" leads to %s', (language, query, topic) => {
  expect(find(language, query)[0]).toBe(topic)
})

test.each([
  ['fr', ['écho', 'ECHO', 'e\u0301cho']],
  ['es', ['micrófono', 'Microfono']],
  ['de', ['Rückkopplung', 'ruckkopplung', 'RUECKKOPPLUNG']],
  ['de', ['anschließen', 'anschliessen']],
])('in %s, %j are one word', (language, [clean, ...typed]) => {
  expect(find(language, clean)).not.toEqual([])
  typed.forEach((query) => expect(find(language, query)).toEqual(find(language, clean)))
})

test.each(['xylophone', '(*[\\', '🎤', '__proto__'])('"%s" finds nothing', (query) => {
  expect(find('en', query)).toEqual([])
})

describe.each(LANGUAGES)('in %s', (language) => {
  const articles = articlesIn(language)

  test('each article is found by its own title', () => {
    const search = createHelpSearch(articles)
    articles.forEach((article) => expect(search(article.title).slice(0, 2)).toContain(article))
  })

  test("every control's name is filled in, and its emphasis closed", () => {
    const texts = articles.flatMap((a) => [a.title, a.lead, ...a.points, a.caution ?? ''])
    expect(texts.filter((text) => /\$t\(|{{|\w:\w/.test(text))).toEqual([])
    expect(texts.filter((text) => text.split('*').length % 2 === 0)).toEqual([])
  })
})
