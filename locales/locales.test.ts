import { LANGUAGES } from '@/lib/languages'

import { resources } from '.'

function flatten(node, path) {
  if (typeof node === 'string') return [[path, node]]
  return Object.entries(node).flatMap(([key, child]) => flatten(child, `${path}.${key}`))
}

function stringsOf(language) {
  const entries = Object.entries(resources[language]).flatMap(([name, tree]) => flatten(tree, name))
  return Object.fromEntries(entries.map(([path, text]) => [path.replace('.', ':'), text]))
}

const matches = (text, pattern) => [...new Set([...text.matchAll(pattern)].map((m) => m[1]))].sort()
const placeholders = (text) => matches(text, /{{\s*(.+?)\s*}}/g)
const references = (text) => matches(text, /\$t\(([^,)]+)/g)
const mapValues = (strings, read) =>
  Object.fromEntries(Object.entries(strings).map(([key, text]) => [key, read(text)]))

const english = stringsOf('en')

test('every language that can be chosen is bundled', () => {
  expect(Object.keys(resources)).toEqual([...LANGUAGES])
})

describe.each(LANGUAGES)('%s', (language) => {
  const strings = stringsOf(language)
  const keys = Object.keys(strings)

  test('has the same keys as English, none of them blank', () => {
    expect(keys.filter((key) => strings[key].trim()).sort()).toEqual(Object.keys(english).sort())
  })

  test('has the same placeholders as English', () => {
    expect(mapValues(strings, placeholders)).toEqual(mapValues(english, placeholders))
  })

  test('names the same controls as English, and only ones that exist', () => {
    expect(mapValues(strings, references)).toEqual(mapValues(english, references))
    const unknown = keys.flatMap((key) => {
      const namespace = key.split(':')[0]
      return references(strings[key])
        .map((target) => (target.includes(':') ? target : `${namespace}:${target}`))
        .filter((target) => !(target in strings || `${target}_other` in strings))
    })
    expect(unknown).toEqual([])
  })

  test('gives each plural both of its forms', () => {
    const stems = (suffix) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length))
    expect(stems('_one').sort()).toEqual(stems('_other').sort())
  })
})
