import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema'
import { type AudioSettings, useSettings } from '@/lib/settings/store'
import type { AudioDevice } from '@/modules/audio-engine/src/types'

/** For the settings that carry no rule. The chain and the input have actions of their own. */
export function updateSettings(
  changes: Partial<Omit<Settings, 'lastState' | 'rememberedStages' | 'inputDeviceId'>>
): void {
  useSettings.setState(changes)
}

/** A copy to take into, or out of, the Practice room: another room, so Predict starts off. */
function audioSettingsOf(settings: Settings): AudioSettings {
  return {
    inputDeviceId: settings.inputDeviceId,
    outputDeviceId: settings.outputDeviceId,
    inputChannel: settings.inputChannel,
    sampleRate: settings.sampleRate,
    lastState: { ...settings.lastState, predictOn: false },
    activePresetId: settings.activePresetId,
    rememberedStages: settings.rememberedStages,
  }
}

/** Brings back the live settings as they were before the Practice room. */
export function leavePractice(): void {
  const { live } = useSettings.getState()
  if (live) useSettings.setState({ ...live, live: null, neverLouder: false })
}

/**
 * Chooses the input; `null` is the system's choice. From choosing the Practice room until choosing
 * anything else, changes to the chain and the devices go to a copy that is never saved.
 */
export function chooseInput(device: Pick<AudioDevice, 'id' | 'kind'> | null): void {
  const inputDeviceId = device?.id ?? null
  useSettings.setState((state) => {
    if (device?.kind !== 'practice') {
      const current = state.live ?? state
      const inputChannel = inputDeviceId === current.inputDeviceId ? current.inputChannel : 0
      return { ...state.live, live: null, neverLouder: false, inputDeviceId, inputChannel }
    }
    if (state.live) return state
    const live = audioSettingsOf(state)
    const { sampleRate, inputChannel } = DEFAULT_SETTINGS
    return { ...live, live, neverLouder: false, inputDeviceId, inputChannel, sampleRate }
  })
}

/**
 * Restores every default but does not bring Welcome back. The caller mutes first, because this
 * switches Predict off and can move the sound to another device.
 */
export function resetSettings(): void {
  useSettings.setState({
    ...audioSettingsOf(DEFAULT_SETTINGS),
    language: DEFAULT_SETTINGS.language,
    live: null,
    neverLouder: true,
  })
}
