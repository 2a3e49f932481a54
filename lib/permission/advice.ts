import type { PermissionState } from '@/modules/audio-engine/src/types'

export type Problem =
  | 'notAsked'
  | 'refused'
  | 'expired'
  | 'blocked'
  | 'blockedSite'
  | 'restricted'
  | 'restrictedSite'
  | 'noMicrophone'

export type Remedy = 'ask' | 'openSettings' | 'checkAgain'

export interface Advice {
  problem: Problem
  remedy: Remedy
}

interface Circumstances {
  lost: boolean
  inBrowser: boolean
}

/** Why there is no microphone, and the one action most likely to bring it back. */
export function adviceFor(
  state: Exclude<PermissionState, 'granted'>,
  { lost, inBrowser }: Circumstances
): Advice {
  // A page cannot open the browser's settings.
  const viaSettings = inBrowser ? 'checkAgain' : 'openSettings'
  switch (state) {
    case 'undetermined':
      return { problem: lost ? 'expired' : 'notAsked', remedy: 'ask' }
    case 'denied':
      return { problem: lost ? 'expired' : 'refused', remedy: 'ask' }
    case 'blocked':
      return { problem: inBrowser ? 'blockedSite' : 'blocked', remedy: viaSettings }
    case 'restricted':
      return { problem: inBrowser ? 'restrictedSite' : 'restricted', remedy: viaSettings }
    case 'noMicrophone':
      return { problem: 'noMicrophone', remedy: 'checkAgain' }
  }
}
