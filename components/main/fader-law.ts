import { CHAIN_FIELDS } from '@/modules/audio-engine'

export const { min: MIN_GAIN_DB, max: MAX_GAIN_DB } = CHAIN_FIELDS.masterGainDb
export const GAIN_STEP_DB = 0.5

/** As on a desk, the top of the range gets the most travel. */
const TAPER = 1.5
const RANGE_DB = MAX_GAIN_DB - MIN_GAIN_DB

export function snapGain(db: number): number {
  return (
    Math.min(MAX_GAIN_DB, Math.max(MIN_GAIN_DB, Math.round(db / GAIN_STEP_DB) * GAIN_STEP_DB)) + 0
  )
}

/** From 0 at the bottom of the travel to 1 at the top. */
export function travelOf(db: number): number {
  return (Math.max(0, db - MIN_GAIN_DB) / RANGE_DB) ** TAPER
}

export function gainAt(travel: number): number {
  return snapGain(MIN_GAIN_DB + RANGE_DB * Math.max(0, travel) ** (1 / TAPER))
}
