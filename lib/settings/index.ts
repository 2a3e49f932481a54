export { beginPractice, endPractice, resetSettings, updateSettings } from './actions'
export { saveSettings } from './autosave'
export {
  changeChain,
  followChain,
  isClarityChainOn,
  isSameSetup,
  replaceChain,
  setClarityChain,
} from './chain'
export { DEFAULT_SETTINGS, type Settings } from './schema'
export { isPractising, type SettingsState, useSettings } from './store'
