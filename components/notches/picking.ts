import type { ShownNotch } from '@/lib/engine'

/** Half a fingertip. */
const REACH = 22
const SAME_RING_OCTAVES = 1 / 6

/**
 * Which bar a tap at `x` pins, or `null` for none. A fingertip can cover ten bars, so tapping the
 * same place again goes on to the next nearest, and after the last one lets go.
 */
export function pickBar(xs: number[], x: number, pinned: number | null): number | null {
  const inReach = xs
    .map((barX, position) => ({ position, distance: Math.abs(barX - x) }))
    .filter(({ distance }) => distance <= REACH)
    .sort((a, b) => a.distance - b.distance)
    .map(({ position }) => position)
  return inReach[pinned === null ? 0 : inReach.indexOf(pinned) + 1] ?? null
}

/** The pinned notch's place in the list. A filter recycled for another ring is not that notch. */
export function positionOf(notches: ShownNotch[], pinned: ShownNotch | null): number | null {
  if (!pinned) return null
  const position = notches.findIndex(
    ({ index, freqHz }) =>
      index === pinned.index && Math.abs(Math.log2(freqHz / pinned.freqHz)) < SAME_RING_OCTAVES
  )
  return position < 0 ? null : position
}
