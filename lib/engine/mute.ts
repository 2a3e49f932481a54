import { changeChain } from '@/lib/settings'
import { audioEngine, type EngineStatus } from '@/modules/audio-engine'

import { useEngineStore } from './store'

// Whether the output is muted only because the audio has just opened. Predict may lift that mute.
// Any other is the operator's, also one from Android's notification, and only Mute lifts it.
let openingMute = true

/** The operator's own choice. */
export function setMuted(muted: boolean): void {
  if (muted) openingMute = false
  audioEngine.setMuted(muted)
}

export function toggleMute(): void {
  setMuted(!useEngineStore.getState().status.muted)
}

/** The operator's tap on Predict. A preset that switches it on does not come this way. */
export function setPredict(on: boolean): void {
  changeChain({ predictOn: on })
  if (on && openingMute) audioEngine.setMuted(false)
}

/** Mutes before the audio opens on another room. An operator's mute stays theirs. */
export function muteForReopening(): void {
  if (!useEngineStore.getState().status.muted) openingMute = true
  audioEngine.setMuted(true)
}

function noteStatus(status: EngineStatus, before: EngineStatus): void {
  if (before.muted && !status.muted) openingMute = false
  if (!before.muted && status.session === 'stopped') openingMute = true
}

export function followMute(): () => void {
  openingMute = true
  return useEngineStore.subscribe((store, before) => noteStatus(store.status, before.status))
}
