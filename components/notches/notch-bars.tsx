import { memo, type ReactElement } from 'react'
import Animated, {
  Easing,
  useAnimatedProps,
  useDerivedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { notchBars, type NotchPhase } from '@/lib/engine'
import { useColors } from '@/lib/theme'
import { CHAIN_FIELDS } from '@/modules/audio-engine'

import { xOf, yOf, type PlotArea } from './plot-scale'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const FILTERS = CHAIN_FIELDS.notchMax.max
const GLIDE = { duration: 100, easing: Easing.linear }
const DASH = 4

/** One closed outline a bar, hanging from the 0 dB line, with its lowest point at the true depth. */
function outline(phase: NotchPhase, x: number, top: number, tip: number, width: number): string {
  'worklet'
  const start = `M${(x - width / 2).toFixed(1)} ${top}h${width}`
  const length = Math.round((tip - top) * 10) / 10
  if (phase === 'held') return `${start}v${length}h${-width}z`
  if (phase === 'releasing') return `M${x.toFixed(1)} ${top + length}V${top}`
  const wing = Math.min(3, width / 2)
  const head = Math.min(length, width / 2 + wing + 2)
  const half = width / 2 + wing
  return `${start}v${length - head}h${wing}l${-half} ${head}l${-half} ${-head}h${wing}z`
}

interface NotchBarsProps {
  area: PlotArea
  barWidth: number
}

function useBarsOf(
  phase: NotchPhase,
  depthsDb: SharedValue<number[]>,
  { area, barWidth }: NotchBarsProps
): Partial<{ d: string }> {
  return useAnimatedProps(() => {
    const depths = depthsDb.get()
    let d = ''
    for (const notch of notchBars.get()) {
      if (notch.phase !== phase) continue
      d += outline(
        phase,
        xOf(area, notch.freqHz),
        area.top,
        yOf(area, depths[notch.index]),
        barWidth
      )
    }
    return { d }
  })
}

/** All the bars of a phase are one path, so a frame costs the same with 24 of them as with three. */
export const NotchBars = memo(function NotchBars(props: NotchBarsProps): ReactElement {
  const colors = useColors()
  const depthsDb = useDerivedValue(() => {
    const targets = new Array<number>(FILTERS).fill(0)
    for (const { index, depthDb } of notchBars.get()) targets[index] = depthDb
    return withTiming(targets, GLIDE)
  })
  const releasing = useBarsOf('releasing', depthsDb, props)
  const held = useBarsOf('held', depthsDb, props)
  const fresh = useBarsOf('new', depthsDb, props)
  return (
    <>
      <AnimatedPath
        testID="notch-bars-releasing"
        animatedProps={releasing}
        stroke={colors.sage}
        strokeWidth={props.barWidth}
        strokeDasharray={[DASH, DASH / 2]}
      />
      <AnimatedPath testID="notch-bars-held" animatedProps={held} fill={colors.accent} />
      <AnimatedPath testID="notch-bars-new" animatedProps={fresh} fill={colors.ink} />
    </>
  )
})
