import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { adjustable } from '@/components/ui/accessibility'
import { useNotchAt } from '@/lib/engine'
import { OWN_LAYER, useColors } from '@/lib/theme'

import type { LabelBox } from './label-layout'
import { NotchBars } from './notch-bars'
import { NotchTooltip } from './notch-tooltip'
import { PlotGrid } from './plot-grid'
import { barWidthAt, plotAreaIn } from './plot-scale'
import { TapArea } from './tap-area'
import { useNotchWords } from './use-notch-words'

/** Enough for the six lines of the depth scale to stay apart. */
const LEAST_HEIGHT = 116

interface NotchPlotProps {
  width: number
  xs: number[]
  /** The labels just above, to be joined to their bars. */
  labelsAbove: LabelBox[] | null
  pinned: number | null
  onTap: (x: number) => void
  onPin: (position: number | null) => void
}

export function NotchPlot({
  width,
  xs,
  labelsAbove,
  pinned,
  onTap,
  onPin,
}: NotchPlotProps): ReactElement {
  const { t } = useTranslation('main')
  const colors = useColors()
  const wordsFor = useNotchWords()
  const pinnedNotch = useNotchAt(pinned)
  const words = pinnedNotch && wordsFor(pinnedNotch)
  const [height, setHeight] = useState(LEAST_HEIGHT)
  const underLabels = labelsAbove !== null
  const area = useMemo(() => plotAreaIn(width, height, underLabels), [width, height, underLabels])
  const bend = area.top / 2
  const leaders = (labelsAbove ?? []).map((box, position) => {
    const [from, to] = [box.left + box.width / 2, xs[position]]
    return `M${from} 0C${from} ${bend} ${to} ${bend} ${to} ${area.top}`
  })

  // To a keyboard or a screen reader the plot is a slider over the bars, with "none" at its foot.
  const place = pinned === null ? 0 : pinned + 1
  const stepping = adjustable({
    label: t('notches.pin'),
    value: place,
    valueText: words?.spoken ?? t('notches.nonePinned'),
    min: 0,
    max: xs.length,
    onStep: (steps) => {
      const next = Math.min(xs.length, place + steps)
      onPin(next > 0 ? next - 1 : null)
    },
  })

  return (
    <TapArea onTap={onTap}>
      <View
        testID="notch-plot"
        style={{ flexGrow: 1, minHeight: LEAST_HEIGHT }}
        onLayout={({ nativeEvent }) => setHeight(Math.max(LEAST_HEIGHT, nativeEvent.layout.height))}
        {...(xs.length > 0 && stepping)}
      >
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg width={width} height={height}>
            <PlotGrid area={area} />
            <Path d={leaders.join('')} stroke={colors.outline} fill="none" />
            {pinned !== null && (
              <Path
                d={`M${xs[pinned]} ${area.top}v${area.height}`}
                stroke={colors.ink}
                strokeWidth={barWidthAt(xs, pinned, area) + 6}
                opacity={0.16}
              />
            )}
          </Svg>
          <View style={[StyleSheet.absoluteFill, OWN_LAYER]}>
            <Svg width={width} height={height}>
              <NotchBars area={area} />
            </Svg>
          </View>
          {pinned !== null && words && <NotchTooltip words={words} x={xs[pinned]} area={area} />}
        </View>
      </View>
    </TapArea>
  )
}
