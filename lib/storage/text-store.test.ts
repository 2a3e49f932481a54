import { Paths } from 'expo-file-system'

import { textStore } from './text-store'

// Runs on expo-file-system's own in-memory mock.
test("the phones' store writes, replaces and renames, and leaves no temporary file", () => {
  expect(textStore.read('a.json')).toBeNull()
  textStore.write('a.json', 'first')
  textStore.write('a.json', 'Église 🎤')
  expect(textStore.read('a.json')).toBe('Église 🎤')

  textStore.rename('a.json', 'b.json')
  expect(textStore.has('a.json')).toBe(false)
  expect(Paths.document.list().map(({ name }) => name)).toEqual(['b.json'])
})
