import { Platform, type ViewStyle } from 'react-native'

/**
 * For a box of fixed size whose look changes many times a second. It spares a browser from laying
 * out and painting the page around it each time; the phones' views are separate already.
 */
export const OWN_LAYER = (
  Platform.OS === 'web' ? { willChange: 'transform', contain: 'strict' } : {}
) as ViewStyle
