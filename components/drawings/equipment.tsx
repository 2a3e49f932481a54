import type { ReactElement } from 'react'
import { Circle, G, Path, Rect } from 'react-native-svg'

import { useColors } from '@/lib/theme'

import type { Point } from './drawing'

// Each piece is drawn around its own centre.

/** 22 wide and 68 high. */
export function Microphone({ x, y }: Point): ReactElement {
  const { card, sunken } = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Path d="M-7 -12L-4.5 32Q0 35 4.5 32L7 -12Z" fill={card} />
      <Circle cy={-22} r={12} fill={sunken} />
      <Path d="M-12 -21H12M0 0V7" />
      <Path d="M-5 -29L-7 -26M0 -30L-3 -25M4 -29L2 -25M8 -27L7 -25" strokeWidth={1} />
    </G>
  )
}

/** 38 wide and 68 high, showing notches. */
export function Phone({ x, y }: Point): ReactElement {
  const { card, accent, go } = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-19} y={-34} width={38} height={68} rx={7} fill={card} />
      <Path d="M-4 -28H4" />
      <Rect x={-12} y={-20} width={24} height={10} rx={3} fill={go} stroke="none" />
      <Path d="M-8 1V12M0 1V23M8 1V8" stroke={accent} strokeWidth={3.5} strokeLinecap="butt" />
      <Path d="M-12 0H12" strokeWidth={1.25} />
    </G>
  )
}

/** 46 wide and 72 high. */
export function Speaker({ x, y }: Point): ReactElement {
  const { card, sunken, ink } = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-23} y={-36} width={46} height={72} rx={5} fill={card} />
      <Rect x={-11} y={-27} width={22} height={13} rx={3} fill={sunken} />
      <Circle cy={12} r={16} fill={sunken} />
      <Circle cy={12} r={4} fill={ink} />
    </G>
  )
}

/** 64 wide and 32 high. */
export function AudioInterface({ x, y }: Point): ReactElement {
  const { card, sunken, ink, go } = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-32} y={-16} width={64} height={32} rx={6} fill={card} />
      <Circle cx={-16} r={8.5} fill={sunken} />
      <Path d="M-19 -1.5h.01M-13 -1.5h.01M-16 3h.01" stroke={ink} strokeWidth={2.25} />
      <Circle cx={1} r={2.25} fill={go} stroke="none" />
      <Circle cx={17} r={7.5} />
      <Path d="M17 0L21 -5" />
    </G>
  )
}

/** 46 wide and 52 high. */
export function Mixer({ x, y }: Point): ReactElement {
  const { card } = useColors()
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-23} y={-26} width={46} height={52} rx={5} fill={card} />
      {[-12, 0, 12].map((column) => (
        <Circle key={column} cx={column} cy={-16} r={3} strokeWidth={1.25} />
      ))}
      <Path d="M-12 -6V19M0 -6V19M12 -6V19" strokeWidth={1.25} />
      <Path d="M-15 2H-9M-3 12H3M9 6H15" strokeWidth={4} />
    </G>
  )
}
