import { memo, useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, Text, View, type TextStyle, type ViewStyle } from 'react-native'

import { useNotchAt, type NotchPhase, type ShownNotch } from '@/lib/engine'
import { FONTS, OWN_LAYER, useColors } from '@/lib/theme'

import type { LabelBox, LabelLayout } from './label-layout'
import { TapArea } from './tap-area'
import { useNotchWords, type NotchWords } from './use-notch-words'

const ARROWS: Record<NotchPhase, string> = { new: '↓', held: '', releasing: '↑' }

interface LabelStyles extends Record<NotchPhase, TextStyle> {
  box: ViewStyle
  pinned: ViewStyle
  frequency: TextStyle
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
    return StyleSheet.create({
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
      new: { ...line, color: colors.ink },
      held: { ...line, color: colors.accent },
      releasing: { ...line, color: colors.sage },
    })
  }, [colors, scale])
}

interface LabelProps extends LabelBox {
  position: number
  pinned: boolean
  styles: LabelStyles
  wordsFor: (notch: ShownNotch) => NotchWords
}

/** Follows its own notch, so that a change of depth renders one label and nothing around it. */
const Label = memo(function Label({
  position,
  pinned,
  styles,
  wordsFor,
  ...box
}: LabelProps): ReactElement | null {
  const notch = useNotchAt(position)
  if (!notch) return null
  const { frequency, depth, spoken } = wordsFor(notch)
  return (
    <View
      accessible
      role="listitem"
      testID="notch-label"
      aria-label={spoken}
      style={[styles.box, box, pinned && styles.pinned]}
    >
      <Line style={styles.frequency}>{frequency}</Line>
      <Line style={styles[notch.phase]}>{depth + ARROWS[notch.phase]}</Line>
    </View>
  )
})

const Line = memo(function Line(props: { style: TextStyle; children: string }): ReactElement {
  return <Text allowFontScaling={false} {...props} />
})

interface NotchLabelsProps {
  layout: LabelLayout
  pinned: number | null
  onTap: (x: number, y: number) => void
}

/** Every notch's frequency and depth. It is also the list that a screen reader gets. */
export function NotchLabels({ layout, pinned, onTap }: NotchLabelsProps): ReactElement {
  const { t } = useTranslation('main')
  const wordsFor = useNotchWords()
  const styles = useLabelStyles(layout.textScale)
  return (
    <TapArea onTap={onTap}>
      <View
        role="list"
        aria-label={t('notches.title')}
        style={[OWN_LAYER, { height: layout.height }]}
      >
        {layout.boxes.map((box, position) => (
          <Label
            key={position}
            {...box}
            position={position}
            pinned={position === pinned}
            styles={styles}
            wordsFor={wordsFor}
          />
        ))}
      </View>
    </TapArea>
  )
}
