import { dependencies } from '@/package.json'

import { listNotices } from './notices'

test('every dependency has a notice (if not, run node scripts/update-notices.mjs)', () => {
  const works = listNotices().map(({ work }) => work)
  const expected = [...Object.keys(dependencies), 'pffft', 'Oboe', 'Geist']
  expect(expected.filter((work) => !works.includes(work))).toEqual([])
})

test('licence texts are rewrapped with their words and paragraphs intact', () => {
  const { text } = listNotices().find(({ work }) => work === 'pffft')!
  expect(text).toContain('source and binary forms, with or without modification')
  expect(text).toContain('conditions are met:\n\n- Neither')
})
