import { useWindowDimensions } from 'react-native'

export interface Layout {
  landscape: boolean
  /** Short of height: a phone on its side, or a small one upright. */
  compact: boolean
  /** A tablet or a desktop window. */
  wide: boolean
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions()
  return { landscape: width > height, compact: height < 720, wide: Math.min(width, height) >= 600 }
}
