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
import { useColors, type ColorToken } from '@/lib/theme'
import { CHAIN_FIELDS } from '@/modules/audio-engine'

import { barOutline } from './bar-outline'
import { barWidthAt, xOf, yOf, type PlotArea } from './plot-scale'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const FILTERS = CHAIN_FIELDS.notchMax.max
const GLIDE = { duration: 100, easing: Easing.linear }

interface BarsProps {
  phase: NotchPhase
  color: ColorToken
  area: PlotArea
  /** By filter index. */
  depthsDb: SharedValue<number[]>
}

/** All the bars of a phase are one path, so a frame updates three nodes however many there are. */
function Bars({ phase, color, area, depthsDb }: BarsProps): ReactElement {
  const colors = useColors()
  const outlines = useAnimatedProps(() => {
    const depths = depthsDb.get()
    const notches = notchBars.get()
    const xs = notches.map(({ freqHz }) => xOf(area, freqHz))
    let d = ''
    notches.forEach((notch, position) => {
      if (notch.phase !== phase) return
      const length = Math.round((yOf(area, depths[notch.index]) - area.top) * 4) / 4
      d += barOutline(phase, xs[position], area.top, length, barWidthAt(xs, position, area))
    })
    return { d }
  })
  return (
    <AnimatedPath testID={`notch-bars-${phase}`} animatedProps={outlines} fill={colors[color]} />
  )
}

export const NotchBars = memo(function NotchBars({ area }: { area: PlotArea }): ReactElement {
  const depthsDb = useDerivedValue(() => {
    const targets = new Array<number>(FILTERS).fill(0)
    for (const { index, depthDb } of notchBars.get()) targets[index] = depthDb
    return withTiming(targets, GLIDE)
  })
  return (
    <>
      <Bars phase="releasing" color="sage" area={area} depthsDb={depthsDb} />
      <Bars phase="held" color="accent" area={area} depthsDb={depthsDb} />
      <Bars phase="new" color="ink" area={area} depthsDb={depthsDb} />
    </>
  )
})
