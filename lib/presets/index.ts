export { applyPreset, type Preset, useActivePreset, useActiveSetup } from './active'
export { type BuiltInPreset, QUICK_SETUPS, VENUES } from './built-in'
export { MAX_NAME_LENGTH } from './name'
export type { UserPreset } from './schema'
export {
  deletePreset,
  duplicatePreset,
  MAX_PRESETS,
  overwritePreset,
  type PresetProblem,
  type PresetResult,
  renamePreset,
  savePreset,
  usePresets,
} from './store'
