import { isSameSetup, replaceChain, type Settings, useSettings } from '@/lib/settings'
import { DEFAULT_CHAIN_STATE } from '@/modules/audio-engine/src/chain-state'

import { BUILT_IN_PRESETS, type BuiltInPreset } from './built-in'
import type { UserPreset } from './schema'
import { usePresets } from './store'

export type Preset = BuiltInPreset | UserPreset

export type ActiveSetup = Preset | 'default' | 'modified'

export function applyPreset(preset: Preset): void {
  replaceChain(preset, { neverLouder: preset.id === 'maximumSafety' })
}

/** Compares the values too, because another tab can overwrite or delete the active preset. */
export function activeSetup(settings: Settings, userPresets: UserPreset[]): ActiveSetup {
  const { activePresetId, lastState } = settings
  const isActive = ({ id }: Preset): boolean => id === activePresetId
  const preset = BUILT_IN_PRESETS.find(isActive) ?? userPresets.find(isActive)
  if (preset && isSameSetup(preset.state, lastState)) return preset
  return isSameSetup(DEFAULT_CHAIN_STATE, lastState) ? 'default' : 'modified'
}

/** Renders again only when the answer changes, not on every move of a fader. */
export function useActiveSetup(): ActiveSetup {
  const userPresets = usePresets(({ presets }) => presets)
  return useSettings((settings) => activeSetup(settings, userPresets))
}

export function useActivePreset(): Preset | null {
  const setup = useActiveSetup()
  return typeof setup === 'string' ? null : setup
}
