import type { HelpTopic } from '@/lib/help/topics'
import type { EngineStatus } from '@/modules/audio-engine'

/** Each thing that Predict's status can say, with the Help topic that explains it. */
export const STATUS_TOPICS = {
  off: 'predict',
  learning: 'learning',
  cancelling: 'cancelling',
  needsRate: 'sampleRate',
  needsMicrophone: 'permission',
  noDevice: 'deviceLost',
  paused: 'interrupted',
  stopped: 'noSound',
} as const satisfies Record<string, HelpTopic>

export type StatusLine = keyof typeof STATUS_TOPICS

interface Circumstances {
  predictOn: boolean
  microphoneMissing: boolean
}

/** A reason why nothing is being cancelled always outranks the last thing that was. */
export function statusLineFor(
  status: EngineStatus,
  { predictOn, microphoneMissing }: Circumstances
): StatusLine {
  if (microphoneMissing) return 'needsMicrophone'
  if (status.blockedReason === 'sampleRate') return 'needsRate'
  if (status.blockedReason === 'noDevice') return 'noDevice'
  if (status.session === 'interrupted') return 'paused'
  if (!predictOn) return 'off'
  if (status.session === 'stopped') return 'stopped'
  return status.predictPhase === 'cancelling' ? 'cancelling' : 'learning'
}
