import { cva, type VariantProps } from 'class-variance-authority'
import type { ComponentProps, ReactElement } from 'react'
import { Text as NativeText, type TextStyle } from 'react-native'

import { cn } from '@/lib/cn'

const textClasses = cva('font-sans text-ink', {
  variants: {
    variant: {
      display: 'font-serif text-[2rem] leading-[2.375rem] tracking-tight',
      title: 'font-serif text-2xl tracking-tight',
      heading: 'font-semibold text-base',
      body: 'text-base',
      label: 'font-medium text-[0.9375rem] leading-[1.25rem]',
      muted: 'text-sm text-muted',
      caption: 'text-xs text-muted',
      eyebrow: 'font-mono text-xs uppercase tracking-wider text-muted',
      number: 'font-medium text-[0.9375rem] leading-[1.25rem]',
    },
  },
})

type Variant = NonNullable<VariantProps<typeof textClasses>['variant']>

const HEADING_LEVELS: Partial<Record<Variant, number>> = { display: 1, title: 1, heading: 2 }
const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] }

export type TextProps = ComponentProps<typeof NativeText> & { variant?: Variant }

export function Text({ variant = 'body', className, style, ...props }: TextProps): ReactElement {
  const level = HEADING_LEVELS[variant]
  return (
    <NativeText
      className={cn(textClasses({ variant }), className)}
      style={variant === 'number' ? [TABULAR, style] : style}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
    />
  )
}
