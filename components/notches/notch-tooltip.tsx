import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'

import type { PlotArea } from './plot-scale'
import type { NotchWords } from './use-notch-words'

const CLEARANCE = 12

interface NotchTooltipProps {
  words: NotchWords
  x: number
  area: PlotArea
}

/** Sits on the plot's floor, where the fewest bars reach, on the roomier side of its own bar. */
export function NotchTooltip({ words, x, area }: NotchTooltipProps): ReactElement {
  const right = area.left + area.width
  const onRight = x < area.left + area.width / 2
  return (
    <View
      pointerEvents="none"
      style={{
        position: 'absolute',
        top: area.top,
        height: area.height - 4,
        justifyContent: 'flex-end',
        ...(onRight
          ? { left: x + CLEARANCE, width: right - x, alignItems: 'flex-start' }
          : { left: 0, width: x - CLEARANCE, alignItems: 'flex-end' }),
      }}
    >
      <View testID="notch-tooltip" className="rounded-md bg-ink px-2.5 py-1.5">
        <Text
          variant="number"
          maxFontSizeMultiplier={1.5}
          className="font-semibold text-lg leading-[1.375rem] text-paper"
        >
          {words.frequency}
        </Text>
        <Text
          variant="number"
          maxFontSizeMultiplier={1.5}
          className="text-[0.8125rem] leading-[1rem] text-paper"
        >
          {words.depth} · {words.phase}
        </Text>
      </View>
    </View>
  )
}
