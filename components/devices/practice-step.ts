import { type EngineStatus, PRACTICE_HOWL_POINT_DB } from '@/modules/audio-engine'

export type PracticeStep = 'unmute' | 'raise' | 'predict' | 'wait' | 'further' | 'done'

/** Far enough past the howl point that the notches alone would not have held it. */
const PROVEN_DB = 12

/** What a newcomer should try next. */
export function practiceStep(
  { muted, predictPhase }: Pick<EngineStatus, 'muted' | 'predictPhase'>,
  gainDb: number
): PracticeStep {
  const pastHowlPointDb = gainDb - PRACTICE_HOWL_POINT_DB
  if (muted) return 'unmute'
  if (predictPhase === 'learning') return 'wait'
  if (predictPhase === 'cancelling') return pastHowlPointDb >= PROVEN_DB ? 'done' : 'further'
  return pastHowlPointDb > 0 ? 'predict' : 'raise'
}
