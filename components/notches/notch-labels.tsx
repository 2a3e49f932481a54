import { memo, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Text, View, type TextStyle, type ViewStyle } from 'react-native'

import type { NotchPhase, ShownNotch } from '@/lib/engine'
import { FONTS, useColors } from '@/lib/theme'

import type { LabelBox } from './label-layout'
import { TapArea } from './tap-area'
import { useNotchWords, type NotchWords } from './use-notch-words'

const ARROWS: Record<NotchPhase, string> = { new: '↓', held: '', releasing: '↑' }

interface LabelStyles {
  box: ViewStyle
  pinned: ViewStyle
  frequency: TextStyle
  depth: Record<NotchPhase, TextStyle>
}

// Plain styles, made once: two dozen labels can change ten times a second.
function useLabelStyles(scale: number): LabelStyles {
  const colors = useColors()
  return useMemo(() => {
    const line: TextStyle = {
      fontSize: 12 * scale,
      lineHeight: 15 * scale,
      fontFamily: FONTS.medium,
    }
    return {
      box: {
        position: 'absolute',
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 6,
        borderWidth: 1,
        borderColor: 'transparent',
      },
      pinned: { backgroundColor: colors['accent-soft'], borderColor: colors.accent },
      frequency: { ...line, fontFamily: FONTS.semibold, color: colors.ink },
      depth: {
        new: { ...line, color: colors.ink },
        held: { ...line, color: colors.accent },
        releasing: { ...line, color: colors.sage },
      },
    }
  }, [colors, scale])
}

interface LabelProps extends LabelBox, Omit<NotchWords, 'phase'> {
  phase: NotchPhase
  pinned: boolean
  styles: LabelStyles
}

const Label = memo(function Label({
  frequency,
  depth,
  spoken,
  phase,
  pinned,
  styles,
  ...box
}: LabelProps): ReactElement {
  return (
    <View
      accessible
      role="listitem"
      testID="notch-label"
      aria-label={spoken}
      style={[styles.box, box, pinned && styles.pinned]}
    >
      <Text allowFontScaling={false} style={styles.frequency}>
        {frequency}
      </Text>
      <Text allowFontScaling={false} style={styles.depth[phase]}>
        {ARROWS[phase] + depth}
      </Text>
    </View>
  )
})

interface NotchLabelsProps {
  notches: ShownNotch[]
  /** One for each notch. */
  boxes: LabelBox[]
  height: number
  textScale: number
  pinned: number | null
  onTap: (x: number, y: number) => void
}

/** Every notch's frequency and depth. It is also the list that a screen reader gets. */
export function NotchLabels({
  notches,
  boxes,
  height,
  textScale,
  pinned,
  onTap,
}: NotchLabelsProps): ReactElement {
  const { t } = useTranslation('main')
  const wordsFor = useNotchWords()
  const styles = useLabelStyles(textScale)
  return (
    <TapArea onTap={onTap}>
      <View role="list" aria-label={t('notches.title')} style={{ height }}>
        {notches.map((notch, position) => (
          <Label
            key={notch.index}
            {...wordsFor(notch)}
            {...boxes[position]}
            phase={notch.phase}
            pinned={position === pinned}
            styles={styles}
          />
        ))}
      </View>
    </TapArea>
  )
}
