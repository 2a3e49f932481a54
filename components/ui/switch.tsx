import type { ComponentProps, ReactElement } from 'react'
import { Pressable, View } from 'react-native'

import { cn } from '@/lib/cn'

import { keyHandlers } from './accessibility'

export interface SwitchProps extends Omit<ComponentProps<typeof Pressable>, 'onPress'> {
  label: string
  checked: boolean
  onCheckedChange: (checked: boolean) => void
}

/** A switch's behaviour, for any look. The whole surface is the target. */
export function SwitchSurface({
  label,
  checked,
  onCheckedChange,
  className,
  ...props
}: SwitchProps): ReactElement {
  const toggle = (): void => onCheckedChange(!checked)
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={checked}
      onPress={toggle}
      className={cn(
        'min-h-11 min-w-11 active:opacity-70',
        props.disabled && 'opacity-40',
        className
      )}
      {...keyHandlers({ ' ': props.disabled ? undefined : toggle })}
      {...props}
    />
  )
}

export function SwitchTrack({
  checked,
  small,
}: {
  checked: boolean
  small?: boolean
}): ReactElement {
  return (
    <View
      className={cn(
        'justify-center rounded-full border px-[3px]',
        small ? 'h-5 w-8' : 'h-7 w-12',
        checked ? 'items-end border-sage bg-sage' : 'items-start border-outline bg-sunken'
      )}
    >
      <View
        className={cn(
          'rounded-full',
          small ? 'h-3 w-3' : 'h-5 w-5',
          checked ? 'bg-card' : 'bg-outline'
        )}
      />
    </View>
  )
}

export function Switch(props: SwitchProps): ReactElement {
  return (
    <SwitchSurface className="justify-center" {...props}>
      <SwitchTrack checked={props.checked} />
    </SwitchSurface>
  )
}
