import { memo, type ReactElement } from 'react'
import Animated, {
  Easing,
  useAnimatedProps,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { Path } from 'react-native-svg'

import { notchBars, type NotchPhase } from '@/lib/engine'
import { useColors, type ColorToken } from '@/lib/theme'

import { aimBars, outlineOfBars, type Bar } from './bar-shapes'
import type { PlotArea } from './plot-scale'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const GLIDE = { duration: 100, easing: Easing.linear }

interface BarsProps {
  phase: NotchPhase
  color: ColorToken
  bars: SharedValue<Bar[]>
  progress: SharedValue<number>
}

/** All the bars of a phase are one path, so a frame updates three nodes however many there are. */
function Bars({ phase, color, bars, progress }: BarsProps): ReactElement {
  const colors = useColors()
  const outline = useAnimatedProps(() => ({ d: outlineOfBars(bars.get(), phase, progress.get()) }))
  return (
    <AnimatedPath testID={`notch-bars-${phase}`} animatedProps={outline} fill={colors[color]} />
  )
}

export const NotchBars = memo(function NotchBars({ area }: { area: PlotArea }): ReactElement {
  const bars = useSharedValue<Bar[]>([])
  const progress = useSharedValue(1)
  useAnimatedReaction(
    () => notchBars.get(),
    (notches) => {
      bars.set(aimBars(notches, area, bars.get(), progress.get()))
      progress.set(0)
      progress.set(withTiming(1, GLIDE))
    },
    [area]
  )
  return (
    <>
      <Bars phase="releasing" color="sage" bars={bars} progress={progress} />
      <Bars phase="held" color="accent" bars={bars} progress={progress} />
      <Bars phase="new" color="ink" bars={bars} progress={progress} />
    </>
  )
})
