import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useColors, type ColorToken } from '@/lib/theme'

interface IconProps {
  as: LucideIcon
  size?: number
  color?: ColorToken
}

/** Decoration only: the control around it carries the spoken label. */
export function Icon({ as: Glyph, size = 20, color = 'ink' }: IconProps): ReactElement {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={1.75} />
    </View>
  )
}
