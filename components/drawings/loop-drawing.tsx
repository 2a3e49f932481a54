import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedProps,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'
import { Circle, Path } from 'react-native-svg'

import { useColors } from '@/lib/theme'

import { Arrowhead, Caption, Drawing } from './drawing'
import { Microphone, Phone, Speaker } from './equipment'

const AnimatedPath = Animated.createAnimatedComponent(Path)
const DOT_SPACING = 9
const MS_PER_DOT = 320

/** A dotted line whose dots travel along it, unless the user has asked for less motion. */
function Flow({ d, color }: { d: string; color: string }): ReactElement {
  const still = useReducedMotion()
  const offset = useSharedValue(0)
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }))

  useEffect(() => {
    if (still) return
    const travel = withTiming(-DOT_SPACING, { duration: MS_PER_DOT, easing: Easing.linear })
    offset.set(withRepeat(travel, -1))
    return () => cancelAnimation(offset)
  }, [offset, still])

  return (
    <AnimatedPath
      d={d}
      stroke={color}
      strokeWidth={3.5}
      strokeDasharray={[0.1, DOT_SPACING - 0.1]}
      animatedProps={animatedProps}
    />
  )
}

/** The speaker's sound returns to the microphone and ends at the phone; the voice goes through. */
export function LoopDrawing(): ReactElement {
  const { t } = useTranslation('help')
  const { accent, sage, card, muted } = useColors()
  return (
    <Drawing label={t('drawing.loop')} height={176}>
      <Caption x={158} y={14} color={accent}>
        {t('drawing.feedback')}
      </Caption>
      <Flow d="M274 68C262 12 58 12 41 66" color={accent} />
      <Arrowhead x={39} y={72} degrees={106} color={accent} />

      <Flow d="M54 102H118" color={accent} />
      <Circle cx={124} cy={102} r={8} fill={accent} stroke="none" />
      <Path d="M121 99L127 105M127 99L121 105" stroke={card} />

      <Flow d="M54 126H244" color={sage} />
      <Arrowhead x={248} y={126} color={sage} />
      <Caption x={214} y={114} color={sage}>
        {t('drawing.voice')}
      </Caption>

      <Microphone x={36} y={114} />
      <Phone x={158} y={114} />
      <Speaker x={276} y={112} />
      <Caption x={36} y={170} color={muted}>
        {t('drawing.microphone')}
      </Caption>
      <Caption x={158} y={170} color={muted}>
        {t('drawing.app')}
      </Caption>
      <Caption x={276} y={170} color={muted}>
        {t('drawing.speaker')}
      </Caption>
    </Drawing>
  )
}
