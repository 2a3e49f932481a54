import Slider from '@react-native-community/slider'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/lib/cn'
import { useColors } from '@/lib/theme'

import { adjustable } from './accessibility'
import { Text } from './text'

interface SliderRowProps {
  label: string
  value: number
  min: number
  max: number
  step: number
  format: (value: number) => string
  onChange: (value: number) => void
  disabled?: boolean
  /** Spoken instead of the label, where the label leans on its card's title. */
  'aria-label'?: string
  testID?: string
}

export function SliderRow({
  label,
  value,
  min,
  max,
  step,
  format,
  onChange,
  disabled,
  testID,
  'aria-label': spokenLabel = label,
}: SliderRowProps): ReactElement {
  const colors = useColors()
  // The slider counts steps from `min`, since it reads a value of 0 as "no value".
  const position = Math.round((value - min) / step)
  const moveTo = (steps: number): void => {
    const next = Math.min(max, Math.max(min, Number((min + steps * step).toFixed(6))))
    if (next !== value) onChange(next)
  }
  return (
    <View
      testID={testID}
      className={cn('rounded-sm', disabled && 'opacity-40')}
      {...adjustable({
        label: spokenLabel,
        value,
        valueText: format(value),
        min,
        max,
        disabled,
        onStep: (steps) => moveTo(position + steps),
      })}
    >
      <View className="flex-row items-baseline justify-between gap-3">
        <Text variant="label" className="shrink">
          {label}
        </Text>
        <Text variant="number">{format(value)}</Text>
      </View>
      <View aria-hidden>
        <Slider
          style={{ height: 44 }}
          value={position}
          minimumValue={0}
          maximumValue={Math.ceil((max - min) / step - 1e-6)}
          step={1}
          disabled={disabled}
          onValueChange={moveTo}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.line}
          thumbTintColor={colors.accent}
        />
      </View>
    </View>
  )
}
