import { createFormat } from './format'

const plain = (text: string) => text.replace(/\s/g, ' ')
const en = createFormat('en-US')

test.each([
  [80, '80 Hz'],
  [999.4, '999 Hz'],
  [999.6, '1.00 kHz'],
  [2514, '2.51 kHz'],
  [9996, '10.0 kHz'],
  [12480, '12.5 kHz'],
])('%d Hz is written with three figures at most', (hz, text) => {
  expect(plain(en.frequency(hz))).toBe(text)
})

test.each(['fr', 'es', 'pt', 'de'])('%s has a decimal comma and an ungrouped rate', (locale) => {
  const format = createFormat(locale)
  expect(plain(format.frequency(2514))).toBe('2,51 kHz')
  expect(plain(format.dbfs(-0.1, { digits: 1 }))).toBe('−0,1 dBFS')
  expect(plain(format.sampleRate(48000))).toBe('48000 Hz')
})

test('a value that rounds to zero has no sign', () => {
  const written = [-0.4, 0.4, 3, -3].map((db) => plain(en.db(db, { signed: true })))
  expect(written).toEqual(['0 dB', '0 dB', '+3 dB', '−3 dB'])
})

test('percentages and dates follow the locale', () => {
  const noon = new Date(2027, 0, 6, 12).toISOString()
  expect([en.percent(30), en.date(noon)]).toEqual(['30%', 'Jan 6, 2027'])
  expect(createFormat('en-GB').date(noon)).toBe('6 Jan 2027')
  expect(plain(createFormat('de').percent(30))).toBe('30 %')
})
