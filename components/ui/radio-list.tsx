import * as RadioGroup from '@rn-primitives/radio-group'
import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/lib/cn'

import { keyHandlers } from './accessibility'
import { Text } from './text'

export interface RadioOption<Value extends string> {
  value: Value
  label: string
  description?: string
  badge?: string
  /** The label's language, where it is not the app's. */
  lang?: string
  disabled?: boolean
}

interface RadioListProps<Value extends string> {
  /** Spoken, not shown. */
  label: string
  value: Value | null
  options: readonly RadioOption<Value>[]
  onChange: (value: Value) => void
  disabled?: boolean
}

export function RadioList<Value extends string>({
  label,
  value,
  options,
  onChange,
  disabled,
}: RadioListProps<Value>): ReactElement {
  return (
    <RadioGroup.Root
      aria-label={label}
      value={value ?? ''}
      onValueChange={(next) => onChange(next as Value)}
    >
      {options.map((option, index) => {
        const selected = option.value === value
        const off = disabled || option.disabled
        return (
          <RadioGroup.Item
            key={option.value}
            value={option.value}
            disabled={off}
            accessibilityLanguage={option.lang}
            className={cn(
              'min-h-12 flex-row items-center gap-3 py-2.5 active:opacity-60',
              index > 0 && 'border-t border-line',
              off && 'opacity-40'
            )}
            {...keyHandlers({ ' ': off ? undefined : () => onChange(option.value) })}
          >
            <View
              className={cn(
                'h-5 w-5 items-center justify-center rounded-full border-2',
                selected ? 'border-accent' : 'border-outline'
              )}
            >
              {selected && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
            </View>
            <View className="flex-1 gap-0.5">
              <Text variant="label" {...{ lang: option.lang }}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="muted">{option.description}</Text>
              )}
            </View>
            {option.badge !== undefined && (
              <View className="rounded-sm bg-sage-soft px-2 py-1">
                <Text variant="eyebrow" className="text-sage">
                  {option.badge}
                </Text>
              </View>
            )}
          </RadioGroup.Item>
        )
      })}
    </RadioGroup.Root>
  )
}
