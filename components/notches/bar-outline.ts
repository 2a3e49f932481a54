import type { NotchPhase } from '@/lib/engine'

const DASH = 4
const DASH_PITCH = 6

/**
 * A bar hanging from `top`, as SVG path data, with its lowest point at exactly `length` below. A
 * new one ends in an arrow, a held one is solid, and a releasing one is broken into dashes.
 */
export function barOutline(
  phase: NotchPhase,
  x: number,
  top: number,
  length: number,
  width: number
): string {
  'worklet'
  const start = `M${(x - width / 2).toFixed(1)} ${top}`
  if (phase === 'held') return `${start}h${width}v${length}h${-width}z`
  if (phase === 'new') {
    const wing = Math.min(3, width)
    const half = width / 2 + wing
    const head = Math.min(length, half + 2)
    return `${start}h${width}v${length - head}h${wing}l${-half} ${head}l${-half} ${-head}h${wing}z`
  }
  let dashes = `${start}m0 ${length}`
  for (let left = length; left > 0; left -= DASH_PITCH) {
    dashes += `h${width}v${-Math.min(DASH, left)}h${-width}zm0 ${-DASH_PITCH}`
  }
  return dashes
}
