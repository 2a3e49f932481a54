import * as RadioGroup from '@rn-primitives/radio-group'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/lib/cn'

import { Text } from './text'

interface SegmentedProps<Value extends string> {
  label: string
  value: Value
  options: readonly { value: Value; label: string }[]
  onChange: (value: Value) => void
  disabled?: boolean
}

export function Segmented<Value extends string>({
  label,
  value,
  options,
  onChange,
  disabled,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View className={cn('gap-2', disabled && 'opacity-40')} aria-disabled={disabled}>
      <Text variant="label">{label}</Text>
      <RadioGroup.Root
        aria-label={label}
        value={value}
        onValueChange={(next) => onChange(next as Value)}
        disabled={disabled}
        className="flex-row flex-wrap rounded-md bg-sunken p-0.5"
      >
        {options.map((option) => {
          const selected = option.value === value
          return (
            <RadioGroup.Item
              key={option.value}
              value={option.value}
              aria-label={option.label}
              disabled={disabled}
              className={cn(
                'min-h-11 min-w-11 grow items-center justify-center rounded border px-2 active:opacity-70',
                selected ? 'border-outline bg-card' : 'border-transparent'
              )}
            >
              <Text variant="label" className={selected ? 'font-semibold' : 'text-muted'}>
                {option.label}
              </Text>
            </RadioGroup.Item>
          )
        })}
      </RadioGroup.Root>
    </View>
  )
}
