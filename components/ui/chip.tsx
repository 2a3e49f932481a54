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
}

export function Chip({
  label,
  selected = false,
  icon,
  className,
  ...props
}: ChipProps): ReactElement {
  const glyph = selected ? Check : icon
  return (
    <Pressable
      role="button"
      className={cn(
        'min-h-11 flex-row items-center gap-1.5 rounded-md border px-3 active:opacity-70',
        selected ? 'border-accent bg-accent-soft' : 'border-line bg-card',
        props.disabled && 'opacity-40',
        className
      )}
      {...pressedState(selected)}
      {...props}
    >
      {glyph && <Icon as={glyph} size={16} color={selected ? 'accent' : 'muted'} />}
      <Text variant="label" numberOfLines={1} className={cn('text-sm', selected && 'text-accent')}>
        {label}
      </Text>
    </Pressable>
  )
}
