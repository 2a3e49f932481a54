import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { useShallow } from 'zustand/shallow'

import { useNotches, type ShownNotch } from '@/lib/engine'
import { useLayout } from '@/lib/theme'

import { labelAt, layOutLabels } from './label-layout'
import { NoNotches } from './no-notches'
import { NotchLabels } from './notch-labels'
import { NotchPlot } from './notch-plot'
import { pickBar, positionOf } from './picking'
import { plotAreaIn, xOf } from './plot-scale'

const MOST_TEXT_SCALE = 1.5

/** The plot with its labels, and which notch is pinned. */
export function NotchDisplay({ width }: { width: number }): ReactElement {
  const freqsHz = useNotches(useShallow((notches) => notches.map(({ freqHz }) => freqHz)))
  const { compact, landscape } = useLayout()
  const { fontScale } = useWindowDimensions()
  const [chosen, setChosen] = useState<ShownNotch | null>(null)

  const area = plotAreaIn(width, 0)
  const xs = freqsHz.map((freqHz) => xOf(area, freqHz))
  const labels = layOutLabels(xs, {
    width,
    textScale: Math.min(MOST_TEXT_SCALE, Math.max(1, fontScale)),
    shallow: compact && landscape,
  })

  const pinned = useNotches((notches) => positionOf(notches, chosen))
  if (chosen && pinned === null) setChosen(null)
  const pin = (position: number | null): void =>
    setChosen(position === null ? null : useNotches.getState()[position])
  const pinLabel = (x: number, y: number): void => {
    const position = labelAt(labels.boxes, x, y)
    pin(position === pinned ? null : position)
  }

  const list =
    xs.length === 0 ? (
      <NoNotches height={labels.height} />
    ) : (
      <NotchLabels layout={labels} pinned={pinned} onTap={pinLabel} />
    )
  return (
    <>
      {labels.overBars && list}
      <NotchPlot
        width={width}
        xs={xs}
        labelsAbove={labels.overBars ? labels.boxes : null}
        pinned={pinned}
        onTap={(x) => pin(pickBar(xs, x, pinned))}
        onPin={pin}
      />
      {!labels.overBars && <View className="border-t border-line py-0.5">{list}</View>}
    </>
  )
}
