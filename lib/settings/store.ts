import { create } from 'zustand'

import { type Settings, SETTINGS_FORMAT } from '@/lib/settings/schema'
import { storedFile } from '@/lib/storage/stored-file'
import { textStore } from '@/lib/storage/text-store'

/** The settings that decide what is heard. The Practice room works on a copy of them. */
export type AudioSettings = Omit<
  Settings,
  'language' | 'onboardingDone' | 'welcomeStep' | 'firstRunStep'
>

export interface SettingsState extends Settings {
  /** Whether the change that produced `lastState` must not raise the output. */
  neverLouder: boolean
  /** While the Practice room is the input, the live settings to save and to come back to. */
  live: AudioSettings | null
}

export const settingsFile = storedFile(textStore, SETTINGS_FORMAT)

/** Loaded before anything renders. Read it with a selector, and change it through the actions. */
export const useSettings = create<SettingsState>(() => ({
  ...settingsFile.load(),
  neverLouder: false,
  live: null,
}))

export function isPractising(state: SettingsState): boolean {
  return state.live !== null
}
