export { FONTS } from './font-families'
export type { ColorToken, Palette } from './palette'
export { useColors } from './use-colors'
export { useLayout } from './use-layout'
