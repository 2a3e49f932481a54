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

/** Leaves room for the depth scale on the left and the frequencies below. */
export function plotAreaIn(width: number, height: number): PlotArea {
  return { left: 40, top: 10, width: width - 40 - 16, height: height - 10 - 24 }
}

export function xOf(area: PlotArea, freqHz: number): number {
  'worklet'
  const along = Math.log(freqHz / LOWEST_HZ) / Math.log(HIGHEST_HZ / LOWEST_HZ)
  return area.left + area.width * Math.min(1, Math.max(0, along))
}

export function yOf(area: PlotArea, depthDb: number): number {
  'worklet'
  return area.top + area.height * Math.min(1, Math.max(0, depthDb / DEEPEST_DB))
}

/** As wide as the bars can be while the closest two, at these sorted positions, stay apart. */
export function barWidthFor(xs: number[], widest: number): number {
  const closest = Math.min(...xs.slice(1).map((x, before) => x - xs[before]))
  return Math.min(widest, Math.max(2, Math.floor(closest - 1)))
}
