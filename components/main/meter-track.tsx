import { useState, type ReactElement } from 'react'
import { View, type ViewStyle } from 'react-native'
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { needles, type MeterSource } from '@/lib/engine'
import { OWN_LAYER, useColors, type ColorToken } from '@/lib/theme'

const HEIGHT = 10
const SEGMENTS = 30
const GAP = 2
const GLIDE = { duration: 50, easing: Easing.linear }
const MOVING: ViewStyle = { ...OWN_LAYER, position: 'absolute', height: HEIGHT }

export interface MeterScale {
  fromDb: number
  toDb: number
  /** Each zone's colour, and where it ends. */
  zones: readonly { color: ColorToken; upToDb: number }[]
}

function fractionOf({ fromDb, toDb }: MeterScale, db: number): number {
  'worklet'
  return Math.min(1, Math.max(0, (db - fromDb) / (toDb - fromDb)))
}

function Segments({ scale, width }: { scale: MeterScale; width: number }): ReactElement {
  const colors = useColors()
  const pitch = (width + GAP) / SEGMENTS
  const ends = scale.zones.map(({ upToDb }) => Math.round(fractionOf(scale, upToDb) * SEGMENTS))
  return (
    <Svg width={width} height={HEIGHT}>
      {scale.zones.map(({ color }, zone) => (
        <Path
          key={color}
          d={`M${(ends[zone - 1] ?? 0) * pitch} ${HEIGHT / 2}H${ends[zone] * pitch - GAP}`}
          stroke={colors[color]}
          strokeWidth={HEIGHT}
          strokeDasharray={[pitch - GAP, GAP]}
        />
      ))}
    </Svg>
  )
}

/** A shade slides off the segments to light them, so a reading moves two transforms and no more. */
function Lights({ source, scale, width }: MeterTrackProps & { width: number }): ReactElement {
  const { card, ink } = useColors()
  const shade = useAnimatedStyle(() => {
    const lit = fractionOf(scale, needles.get()[source].levelDb) * width
    return { transform: [{ translateX: withTiming(lit, GLIDE) }] }
  })
  const peak = useAnimatedStyle(() => ({
    transform: [{ translateX: fractionOf(scale, needles.get()[source].heldDb) * width - GAP }],
  }))
  return (
    <>
      <Segments scale={scale} width={width} />
      <Animated.View style={[MOVING, { width, backgroundColor: card, opacity: 0.82 }, shade]} />
      <Animated.View style={[MOVING, { width: GAP, backgroundColor: ink }, peak]} />
    </>
  )
}

interface MeterTrackProps {
  source: MeterSource
  scale: MeterScale
}

export function MeterTrack(props: MeterTrackProps): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <View
      aria-hidden
      className="flex-1 overflow-hidden"
      style={{ height: HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Lights {...props} width={width} />}
    </View>
  )
}
