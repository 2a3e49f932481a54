import { create } from 'zustand'

import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings/schema'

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

/** Read it with a selector, and change it only through the actions. */
export const useSettings = create<SettingsState>(() => ({
  ...DEFAULT_SETTINGS,
  neverLouder: false,
  live: null,
}))

export function isPractising(state: SettingsState): boolean {
  return state.live !== null
}
