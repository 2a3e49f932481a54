import type { ReactElement, ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@/lib/cn'

import { Text } from './text'

interface CardProps extends ViewProps {
  title?: string
  description?: string
  /** Sits to the right of the title. */
  action?: ReactNode
}

export function Card({
  title,
  description,
  action,
  className,
  children,
  ...props
}: CardProps): ReactElement {
  return (
    <View className={cn('gap-3 rounded-lg border border-line bg-card p-4', className)} {...props}>
      {title !== undefined && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1 gap-0.5">
            <Text variant="heading">{title}</Text>
            {description !== undefined && <Text variant="muted">{description}</Text>}
          </View>
          {action}
        </View>
      )}
      {children}
    </View>
  )
}

export function Separator({ className }: { className?: string }): ReactElement {
  return <View className={cn('h-px bg-line', className)} />
}
