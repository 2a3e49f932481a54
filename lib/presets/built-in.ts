import type { ChainState } from '@/modules/audio-engine/src/chain-state'

import data from './built-in.json'

export interface BuiltInPreset {
  id:
    | 'speech'
    | 'singing'
    | 'handheld'
    | 'headset'
    | 'maximumSafety'
    | 'conferenceRoom'
    | 'hall'
    | 'classroom'
    | 'outdoor'
    | 'smallMeetingRoom'
  kind: 'quick' | 'venue'
  state: ChainState
}

/** The values are JSON so that the C++ room tests run the same ones. */
export const BUILT_IN_PRESETS = data as BuiltInPreset[]

export const QUICK_SETUPS = BUILT_IN_PRESETS.filter(({ kind }) => kind === 'quick')
export const VENUES = BUILT_IN_PRESETS.filter(({ kind }) => kind === 'venue')
