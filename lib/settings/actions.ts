import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema'
import { type AudioSettings, useSettings } from '@/lib/settings/store'

/** For the settings that carry no rule. The chain has actions of its own. */
export function updateSettings(
  changes: Partial<Omit<Settings, 'lastState' | 'rememberedStages'>>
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

/** Until `endPractice`, changes to the chain and the devices go to a copy that is never saved. */
export function beginPractice(): void {
  const state = useSettings.getState()
  if (state.live) return
  const live = audioSettingsOf(state)
  useSettings.setState({ ...live, live, neverLouder: false })
}

/** Brings back the live settings as they were before the Practice room. */
export function endPractice(): void {
  const { live } = useSettings.getState()
  if (live) useSettings.setState({ ...live, live: null, neverLouder: false })
}

/**
 * Restores every default but does not bring Welcome back. The caller mutes first, because this
 * switches Predict off and can move the sound to another device.
 */
export function resetSettings(): void {
  const defaults = audioSettingsOf(DEFAULT_SETTINGS)
  useSettings.setState(({ live }) => ({
    ...defaults,
    language: DEFAULT_SETTINGS.language,
    live: live && defaults,
    neverLouder: true,
  }))
}
