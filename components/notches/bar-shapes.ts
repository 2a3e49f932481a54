import type { NotchPhase, ShownNotch } from '@/lib/engine'

import { barWidthAt, DEEPEST_DB, xOf, type PlotArea } from './plot-scale'

const DASH = 4
const DASH_PITCH = 6

/** A bar on its way from one depth to the next. */
export interface Bar {
  index: number
  phase: NotchPhase
  /** Path data for a move to its top left corner. */
  corner: string
  width: number
  pointsPerDb: number
  fromDb: number
  toDb: number
}

function depthOf({ fromDb, toDb }: Bar, progress: number): number {
  'worklet'
  return fromDb + (toDb - fromDb) * progress
}

/** Sends each bar on from where it is now. A new one grows out of the 0 dB line. */
export function aimBars(
  notches: ShownNotch[],
  area: PlotArea,
  before: Bar[],
  progress: number
): Bar[] {
  'worklet'
  const xs = notches.map(({ freqHz }) => xOf(area, freqHz))
  return notches.map(({ index, phase, depthDb }, position) => {
    const earlier = before.find((bar) => bar.index === index)
    const width = barWidthAt(xs, position, area)
    return {
      index,
      phase,
      corner: `M${(xs[position] - width / 2).toFixed(1)} ${area.top}`,
      width,
      pointsPerDb: area.height / DEEPEST_DB,
      fromDb: earlier ? depthOf(earlier, progress) : 0,
      toDb: depthDb,
    }
  })
}

/** A new bar ends in an arrow, a held one is solid, and a releasing one is broken into dashes. */
function shape({ phase, width }: Bar, length: number): string {
  'worklet'
  if (phase === 'held') return `h${width}v${length}h${-width}z`
  if (phase === 'new') {
    const wing = Math.min(3, width)
    const half = width / 2 + wing
    const head = Math.min(length, half + 2)
    return `h${width}v${length - head}h${wing}l${-half} ${head}l${-half} ${-head}h${wing}z`
  }
  const dash = (height: number): string => `h${width}v${-height}h${-width}zm0 ${-DASH_PITCH}`
  const stub = Math.min(DASH, length % DASH_PITCH)
  return `m0 ${length}${dash(DASH).repeat(Math.floor(length / DASH_PITCH))}${dash(stub)}`
}

/** Path data for the bars of one phase, each with its lowest point at its depth on the scale. */
export function outlineOfBars(bars: Bar[], phase: NotchPhase, progress: number): string {
  'worklet'
  let outline = ''
  for (const bar of bars) {
    if (bar.phase !== phase) continue
    const length = Math.max(0, Math.round(depthOf(bar, progress) * bar.pointsPerDb * 4) / 4)
    outline += bar.corner + shape(bar, length)
  }
  return outline
}
