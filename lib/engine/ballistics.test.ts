import { advance, needleAt, type Needle } from './ballistics'

const after = (needle: Needle, ms: number, peakDb: number) =>
  Array.from({ length: ms / 50 }).reduce<Needle>((now) => advance(now, peakDb, 50), needle)

test('a single peak shows in full', () => {
  expect(advance(needleAt(), -3, 50)).toMatchObject({ levelDb: -3, heldDb: -3 })
})

test('the level falls steadily while its peak is held, and then the peak follows', () => {
  const struck = advance(needleAt(), -3, 50)
  expect(after(struck, 1000, -50).levelDb).toBeCloseTo(-33)
  expect(after(struck, 1450, -50).heldDb).toBe(-3)
  expect(after(struck, 1500, -40).heldDb).toBe(-40)
})
