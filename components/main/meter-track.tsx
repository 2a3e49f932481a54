import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated'
import Svg, { Path } from 'react-native-svg'

import { needles, type MeterSource } from '@/lib/engine'
import { useColors, type ColorToken } from '@/lib/theme'

const HEIGHT = 10
const SEGMENTS = 30
const GAP = 2
const GLIDE = { duration: 50, easing: Easing.linear }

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

function Segments({
  scale,
  width,
  lit,
}: {
  scale: MeterScale
  width: number
  lit?: boolean
}): ReactElement {
  const colors = useColors()
  const pitch = (width + GAP) / SEGMENTS
  const ends = scale.zones.map(({ upToDb }) => Math.round(fractionOf(scale, upToDb) * SEGMENTS))
  return (
    <Svg width={width} height={HEIGHT} opacity={lit ? 1 : 0.18}>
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

/** The lit segments show through a sliding window, so a reading moves transforms and nothing else. */
function Lights({ source, scale, width }: MeterTrackProps & { width: number }): ReactElement {
  const { ink } = useColors()
  const dark = useDerivedValue(() =>
    withTiming((1 - fractionOf(scale, needles.get()[source].levelDb)) * width, GLIDE)
  )
  const opening = useAnimatedStyle(() => ({ transform: [{ translateX: -dark.get() }] }))
  const heldStill = useAnimatedStyle(() => ({ transform: [{ translateX: dark.get() }] }))
  const peak = useAnimatedStyle(() => ({
    transform: [{ translateX: fractionOf(scale, needles.get()[source].heldDb) * width - GAP }],
  }))
  return (
    <>
      <Segments scale={scale} width={width} />
      <Animated.View style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, opening]}>
        <Animated.View style={heldStill}>
          <Segments scale={scale} width={width} lit />
        </Animated.View>
      </Animated.View>
      <Animated.View
        style={[{ position: 'absolute', width: GAP, height: HEIGHT, backgroundColor: ink }, peak]}
      />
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
