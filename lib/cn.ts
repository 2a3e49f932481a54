import { clsx, type ClassValue } from 'clsx'
import { extendTailwindMerge } from 'tailwind-merge'

import { FONTS } from '@/lib/theme/font-families'

const merge = extendTailwindMerge({
  override: { classGroups: { 'font-weight': [], 'font-family': [{ font: Object.keys(FONTS) }] } },
})

/** Joins class names; of two that set the same property, the later wins. */
export function cn(...classes: ClassValue[]): string {
  return merge(clsx(classes))
}
