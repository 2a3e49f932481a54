import { SILENCE_DB } from '@/modules/audio-engine'

const FALL_DB_PER_MS = 0.03
const HOLD_MS = 1500

/** A peak meter's needle: up at once, down at a steady rate, with the highest peak held. */
export interface Needle {
  levelDb: number
  heldDb: number
  heldForMs: number
}

export function needleAt(restDb = SILENCE_DB): Needle {
  return { levelDb: restDb, heldDb: restDb, heldForMs: 0 }
}

export function advance(needle: Needle, peakDb: number, elapsedMs: number): Needle {
  const levelDb = Math.max(peakDb, needle.levelDb - elapsedMs * FALL_DB_PER_MS)
  const heldForMs = needle.heldForMs + elapsedMs
  return peakDb >= needle.heldDb || heldForMs >= HOLD_MS
    ? { levelDb, heldDb: levelDb, heldForMs: 0 }
    : { levelDb, heldDb: needle.heldDb, heldForMs }
}
