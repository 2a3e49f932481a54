import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path, Text } from 'react-native-svg'

import { FONTS, useColors } from '@/lib/theme'

const WIDTH = 320

interface DrawingProps {
  /** Spoken in place of the picture. */
  label: string
  height: number
  children: ReactNode
}

/** A canvas 320 units wide that scales to its column. Shapes inherit an ink line and no fill. */
export function Drawing({ label, height, children }: DrawingProps): ReactElement {
  const { ink } = useColors()
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="w-full max-w-[420px] self-center"
      style={{ aspectRatio: WIDTH / height }}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${height}`}
        fill="none"
        stroke={ink}
        strokeWidth={1.75}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {children}
      </Svg>
    </View>
  )
}

export interface Point {
  x: number
  y: number
}

interface CaptionProps extends Point {
  color?: string
  anchor?: 'start' | 'middle' | 'end'
  children: string
}

export function Caption({ x, y, color, anchor = 'middle', children }: CaptionProps): ReactElement {
  const { ink } = useColors()
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fontFamily={FONTS.medium}
      fontSize={13}
      fill={color ?? ink}
      stroke="none"
    >
      {children}
    </Text>
  )
}

interface ArrowheadProps extends Point {
  /** Clockwise from pointing right. */
  degrees?: number
  color: string
}

export function Arrowhead({ x, y, degrees = 0, color }: ArrowheadProps): ReactElement {
  return (
    <Path
      d="M-6 -5L0 0L-6 5"
      stroke={color}
      transform={`translate(${x} ${y}) rotate(${degrees})`}
    />
  )
}
