import * as fc from 'fast-check'

import { checkName, cleanName, nameForCopy } from './name'

const FAMILY = '👨‍👩‍👧‍👦'

test.each([
  ['Hall', ' hall '],
  ['Youth Hall', 'youth\u00a0 HALL\n'],
  ['Église', 'E\u0301GLISE'],
  ['Straße', 'STRASSE'],
  ['Hall', 'Ｈａｌｌ'],
  ['Hall', 'Hall\0'],
  ['Hall', '\u200eHall\u200b'],
  ["St Mary's", 'St Mary’s'],
  ['❤', '❤\ufe0f'],
])('%j takes the name %j', (existing, typed) => {
  expect(checkName(typed, [existing])).toBe('nameTaken')
})

test('an accent makes another name', () => {
  expect(checkName('Pêche', ['Pèche', 'Peche'])).toBeNull()
})

test.each(['', '   ', '\u200b \u3000'])('%j is no name', (typed) => {
  expect(checkName(typed, [])).toBe('nameEmpty')
})

test.each(['a', 'e\u0301', '🎤', FAMILY])('forty of %s fit, and one more does not', (character) => {
  expect(checkName(` ${character.repeat(40)} `, [])).toBeNull()
  expect(checkName(character.repeat(41), [])).toBe('nameTooLong')
})

test.each(['<b>R&B</b>', '{{name}} $t(common:save)', FAMILY, '"São João"'])(
  '%s is kept as typed',
  (name) => {
    expect(cleanName(name)).toBe(name)
  }
)

test('a copy takes the next free number, and is cut between characters', () => {
  expect(nameForCopy('Hall', ['Hall', 'hall (2)'])).toBe('Hall (3)')
  expect(nameForCopy('Hall (2)', ['Hall', 'Hall (2)'])).toBe('Hall (3)')
  expect(nameForCopy('Camp (2026)', [])).toBe('Camp (2026) (2)')
  expect(nameForCopy(FAMILY.repeat(40), [])).toBe(`${FAMILY.repeat(36)} (2)`)
})

test('copies of any name are valid names', () => {
  const anyName = fc.string({ unit: 'grapheme', maxLength: 40, size: 'max' }).map(cleanName)
  fc.assert(
    fc.property(anyName, (name) => {
      fc.pre(checkName(name, []) === null)
      const names = [name]
      for (let count = 0; count < 11; count++) {
        const copy = nameForCopy(name, names)
        expect(checkName(copy, names)).toBeNull()
        names.push(copy)
      }
    }),
    { seed: 3, numRuns: 100 }
  )
})
