/** One family a weight, because Android cannot pick a weight within a font loaded at run time. */
export const FONTS = {
  sans: 'Geist-Regular',
  medium: 'Geist-Medium',
  semibold: 'Geist-SemiBold',
  serif: 'Fraunces-Regular',
  mono: 'JetBrainsMono-Medium',
} as const
