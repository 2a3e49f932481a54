import { memo, useMemo, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler'
import Svg, { Path, Text as SvgText } from 'react-native-svg'

import { useFormat } from '@/lib/i18n'
import { changeChain, useSettings } from '@/lib/settings'
import { FONTS, useColors } from '@/lib/theme'

import { gainAt, travelOf } from './fader-law'

const HEIGHT = 48
const CAP_WIDTH = 24
/** A finger that moves less than this has only tapped. */
const SLOP = 6
const MARKS_DB = [-60, -30, -12, 0, 12]
const TICKS_DB = [-60, -48, -42, -36, -30, -24, -18, -12, -6, 0, 6, 12]

/** Moves the gain by as far as the finger moves, wherever it lands, so a touch never jumps it. */
function drag(length: number, enabled: boolean): PanGesture {
  // An object, because Reanimated's compiler gives each callback its own copy of a plain variable.
  const grip = { travel: 0, x: 0 }
  return Gesture.Pan()
    .runOnJS(true)
    .enabled(enabled)
    .maxPointers(1)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(({ absoluteX }) => {
      grip.travel = travelOf(useSettings.getState().lastState.masterGainDb)
      grip.x = absoluteX
    })
    .onUpdate(({ absoluteX }) => {
      grip.travel = Math.min(1, Math.max(0, grip.travel + (absoluteX - grip.x) / length))
      grip.x = absoluteX
      changeChain({ masterGainDb: gainAt(grip.travel) })
    })
}

const Scale = memo(function Scale({ length }: { length: number }): ReactElement {
  const colors = useColors()
  const format = useFormat()
  const x = (db: number): number => CAP_WIDTH / 2 + travelOf(db) * length
  const tick = (db: number): string => `M${x(db)} ${MARKS_DB.includes(db) ? '23v8' : '23v4'}`
  return (
    <Svg width={length + CAP_WIDTH} height={HEIGHT}>
      <Path d={TICKS_DB.map(tick).join('')} stroke={colors.outline} />
      {MARKS_DB.map((db) => (
        <SvgText
          key={db}
          x={x(db)}
          y={HEIGHT - 3}
          textAnchor="middle"
          fontFamily={FONTS.mono}
          fontSize={12}
          fill={db === 0 ? colors.ink : colors.muted}
        >
          {format.number(db, { signed: true })}
        </SvgText>
      ))}
    </Svg>
  )
})

interface FaderTrackProps {
  gainDb: number
  heldBackDb: number
  disabled: boolean
}

export function FaderTrack({ gainDb, heldBackDb, disabled }: FaderTrackProps): ReactElement {
  const [length, setLength] = useState(0)
  const gesture = useMemo(() => drag(length, !disabled && length > 0), [length, disabled])
  const capAt = travelOf(gainDb) * length
  const reachedAt = travelOf(gainDb - heldBackDb) * length
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-hidden
        className="web:cursor-ew-resize"
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setLength(nativeEvent.layout.width - CAP_WIDTH)}
      >
        <View className="absolute">{length > 0 && <Scale length={length} />}</View>
        <View className="absolute inset-x-3 top-[13px] h-1.5 flex-row overflow-hidden rounded-full bg-line">
          <View className="bg-accent" style={{ width: reachedAt }} />
          <View className="my-px bg-hot" style={{ width: capAt - reachedAt }} />
        </View>
        <View
          className="absolute top-0 h-8 items-center justify-center rounded bg-ink"
          style={{ width: CAP_WIDTH, transform: [{ translateX: capAt }] }}
        >
          <View className="h-5 w-0.5 rounded-full bg-card" />
        </View>
      </View>
    </GestureDetector>
  )
}
