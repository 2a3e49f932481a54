import type { ReactElement } from 'react'

import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'

interface HeadlineProps {
  level?: number
  large?: boolean
  children: string
}

/** It grows with the reader's text size only to 40 points, where a long German word still fits. */
export function Headline({ level = 1, large, children }: HeadlineProps): ReactElement {
  return (
    <Text
      variant="display"
      aria-level={level}
      maxFontSizeMultiplier={40 / (large ? 36 : 28)}
      className={cn(
        large ? 'text-[36px] leading-[42px]' : 'text-[28px] leading-[33px]',
        large ? 'web:text-[length:min(2.25rem,40px)]' : 'web:text-[length:min(1.75rem,40px)]',
        'web:text-balance web:leading-[1.17]'
      )}
    >
      {children}
    </Text>
  )
}
