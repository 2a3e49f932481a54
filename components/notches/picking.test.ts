import { pickBar, positionOf } from './picking'

test('a tap picks the nearest bar within a fingertip, or none', () => {
  expect(pickBar([100, 130], 118, null)).toBe(1)
  expect(pickBar([100, 130], 200, 1)).toBeNull()
})

test('tapping one place again and again reaches every bar of a crowd, then lets go', () => {
  const xs = Array.from({ length: 10 }, (_, position) => 200 + position * 3)
  const picked = []
  for (let at = pickBar(xs, 214, null); at !== null; at = pickBar(xs, 214, at)) picked.push(at)
  expect(picked.sort()).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 8, 9])
})

test('a pin follows its notch as it drifts, but not a filter recycled for another ring', () => {
  const pinned = { index: 3, freqHz: 2500, depthDb: -6, phase: 'held' } as const
  const lower = { ...pinned, index: 0, freqHz: 400 }
  expect(positionOf([lower, { ...pinned, freqHz: 2540, depthDb: -12 }], pinned)).toBe(1)
  expect(positionOf([lower, { ...pinned, freqHz: 5000 }], pinned)).toBeNull()
})
