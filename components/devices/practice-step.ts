import { type EngineStatus, PRACTICE_HOWL_POINT_DB } from '@/modules/audio-engine'

export type PracticeStep = 'unmute' | 'raise' | 'predict' | 'wait' | 'further' | 'heldBack' | 'done'

/** Here the room rings for certain. */
export const RINGING_GAIN_DB = PRACTICE_HOWL_POINT_DB + 6
/** Far enough past the howl point that the notches alone would not have held it. */
export const PROVEN_GAIN_DB = PRACTICE_HOWL_POINT_DB + 12

/** What a newcomer should try next. It claims no ring and no gain that they have not heard. */
export function practiceStep(
  { muted, predictPhase, heldBackDb }: Pick<EngineStatus, 'muted' | 'predictPhase' | 'heldBackDb'>,
  { gainDb, notched }: { gainDb: number; notched: boolean }
): PracticeStep {
  if (muted) return 'unmute'
  if (predictPhase === 'learning') return 'wait'
  if (predictPhase === 'cancelling') {
    if (gainDb < PROVEN_GAIN_DB) return 'further'
    return heldBackDb >= 1 ? 'heldBack' : 'done'
  }
  const rings = gainDb >= RINGING_GAIN_DB || (notched && gainDb > PRACTICE_HOWL_POINT_DB)
  return rings ? 'predict' : 'raise'
}
