import { useColorScheme } from 'react-native'

import { PALETTES, type Palette } from './palette'

/** The current theme's colours, for SVG and for other places that a class cannot reach. */
export function useColors(): Palette {
  return PALETTES[useColorScheme() === 'dark' ? 'dark' : 'light']
}
