import { beginPractice, changeChain, endPractice, isPractising, useSettings } from '@/lib/settings'

import { muteForReopening } from './mute'

/** Well under the Practice room's howl point, so that the visitor is the one to make it ring. */
const OPENING_GAIN_DB = -24

/** Enters or leaves the browser's simulated room. Either way the output is muted first. */
export function setPractice(on: boolean): void {
  if (on === isPractising(useSettings.getState())) return
  muteForReopening()
  if (on) {
    beginPractice()
    changeChain({ masterGainDb: OPENING_GAIN_DB })
  } else {
    endPractice()
  }
}
