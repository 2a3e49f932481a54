import { loadAsync, useFonts } from 'expo-font'

import { FONTS } from './font-families'

const FILES = {
  [FONTS.sans]: require('../../assets/fonts/geist-regular.ttf'),
  [FONTS.medium]: require('../../assets/fonts/geist-medium.ttf'),
  [FONTS.semibold]: require('../../assets/fonts/geist-semibold.ttf'),
  [FONTS.serif]: require('../../assets/fonts/fraunces-regular.ttf'),
  [FONTS.mono]: require('../../assets/fonts/jetbrains-mono-medium.ttf'),
}

// Begun now, so that they load while the rest of the code does. The hook reports a failure.
loadAsync(FILES).catch(() => {})

/** True once text can be drawn. A font that fails to load must not keep the app shut. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FILES)
  return loaded || error !== null
}
