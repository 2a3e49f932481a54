import { gainAt, snapGain, travelOf } from './fader-law'

test('every half dB has its own place on the travel', () => {
  for (let db = -60; db <= 12; db += 0.5) expect(gainAt(travelOf(db))).toBe(db)
})

test('the gain stays within −60 and +12 dB', () => {
  expect([gainAt(-0.2), gainAt(1.2), snapGain(13), snapGain(-61)]).toEqual([-60, 12, 12, -60])
})
