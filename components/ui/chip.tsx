import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { ComponentProps, ReactElement } from 'react'
import { Pressable } from 'react-native'

import { cn } from '@/lib/cn'

import { pressedState } from './accessibility'
import { Icon } from './icon'
import { Text } from './text'

interface ChipProps extends Omit<ComponentProps<typeof Pressable>, 'children'> {
  label: string
  selected?: boolean
  icon?: LucideIcon
  /** Two short lines and no icon, so that five fit across a phone. */
  stacked?: boolean
}

/** Breaks after the first slash or hyphen, or else at the first space. */
function onTwoLines(label: string): string {
  return label.replace(/([/-])| /, '$1\n')
}

export function Chip({
  label,
  selected = false,
  icon,
  stacked,
  className,
  ...props
}: ChipProps): ReactElement {
  const glyph = selected ? Check : icon
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-md active:opacity-70',
        selected ? 'border-2 border-accent bg-accent-soft' : 'border border-line bg-card',
        stacked ? ['grow', selected ? 'px-1' : 'px-[5px]'] : 'px-3',
        props.disabled && 'opacity-40',
        className
      )}
      {...pressedState(selected)}
      {...props}
    >
      {glyph && !stacked && <Icon as={glyph} size={16} color={selected ? 'accent' : 'muted'} />}
      <Text
        variant="label"
        className={cn(
          stacked ? 'text-center text-[0.8125rem] leading-[1rem]' : 'text-sm',
          selected && 'text-accent'
        )}
      >
        {stacked ? onTwoLines(label) : label}
      </Text>
    </Pressable>
  )
}
