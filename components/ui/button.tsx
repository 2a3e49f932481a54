import { cva } from 'class-variance-authority'
import type { LucideIcon } from 'lucide-react-native'
import type { ComponentProps, ReactElement } from 'react'
import { Pressable } from 'react-native'

import { cn } from '@/lib/cn'
import type { ColorToken } from '@/lib/theme'

import { Icon } from './icon'
import { Text } from './text'

const buttonClasses = cva(
  'min-h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-md active:opacity-70',
  {
    variants: {
      variant: {
        primary: 'bg-accent',
        outline: 'border border-line bg-card',
        ghost: 'active:bg-ink/10',
        danger: 'bg-danger',
      },
      disabled: { true: 'opacity-40' },
    },
  }
)

const CONTENT = {
  primary: { color: 'on-accent', text: 'text-on-accent' },
  outline: { color: 'ink', text: 'text-ink' },
  ghost: { color: 'ink', text: 'text-ink' },
  danger: { color: 'on-danger', text: 'text-on-danger' },
} satisfies Record<string, { color: ColorToken; text: string }>

interface ButtonProps extends Omit<ComponentProps<typeof Pressable>, 'children'> {
  label: string
  icon?: LucideIcon
  variant?: keyof typeof CONTENT
}

export function Button({
  label,
  icon,
  variant = 'primary',
  className,
  ...props
}: ButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={cn(buttonClasses({ variant, disabled: props.disabled }), 'px-4 py-2', className)}
      {...props}
    >
      {icon && <Icon as={icon} size={18} color={CONTENT[variant].color} />}
      <Text variant="label" className={cn('shrink text-center', CONTENT[variant].text)}>
        {label}
      </Text>
    </Pressable>
  )
}

/** A square button whose label is spoken, not shown. */
export function IconButton({
  label,
  icon,
  variant = 'ghost',
  className,
  ...props
}: ButtonProps & { icon: LucideIcon }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(buttonClasses({ variant, disabled: props.disabled }), className)}
      {...props}
    >
      <Icon as={icon} color={CONTENT[variant].color} />
    </Pressable>
  )
}
