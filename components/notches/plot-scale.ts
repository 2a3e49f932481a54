import { CHAIN_FIELDS } from '@/modules/audio-engine'

export const LOWEST_HZ = 20
export const HIGHEST_HZ = 20000
export const DEEPEST_DB = CHAIN_FIELDS.notchMaxDepthDb.min

/** The rectangle between the axes, within the drawing. */
export interface PlotArea {
  left: number
  top: number
  width: number
  height: number
}

/** Leaves room for the scales, and on top for the lines from any labels down to their bars. */
export function plotAreaIn(width: number, height: number, underLabels = false): PlotArea {
  const roomy = height >= 150
  const top = underLabels && roomy ? 24 : 10
  return { left: 40, top, width: width - 40 - 18, height: height - top - (roomy ? 28 : 23) }
}

export function xOf(area: PlotArea, freqHz: number): number {
  'worklet'
  const along = Math.log(freqHz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ)
  return area.left + area.width * Math.min(1, Math.max(0, along))
}

export function yOf(area: PlotArea, depthDb: number): number {
  return area.top + area.height * Math.min(1, Math.max(0, depthDb / DEEPEST_DB))
}

/** A bar thins out in a crowd, so that it stays apart from the neighbours in these sorted places. */
export function barWidthAt(xs: number[], position: number, area: PlotArea): number {
  'worklet'
  const widest = Math.min(14, area.width / (xs.length > 12 ? 56 : 34))
  const before = position > 0 ? xs[position] - xs[position - 1] : Infinity
  const after = position < xs.length - 1 ? xs[position + 1] - xs[position] : Infinity
  return Math.max(2, Math.floor(Math.min(widest, before - 1.5, after - 1.5)))
}
