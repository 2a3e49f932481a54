import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { Card, Separator } from '@/components/ui/card'
import { cn } from '@/lib/cn'

import { LevelMeter, LimiterMeter } from './level-meter'
import { MasterFader } from './master-fader'

interface LevelCardProps {
  className?: string
  footer?: ReactNode
}

/** The meters and the fader. Any spare height is shared out between them. */
export function LevelCard({ className, footer }: LevelCardProps): ReactElement {
  return (
    <Card className={cn('gap-0 p-0', className)}>
      <View className="grow justify-evenly gap-1 px-3 pb-1 pt-2">
        <View>
          <LevelMeter source="input" />
          <LevelMeter source="output" />
          <LimiterMeter />
        </View>
        <MasterFader />
      </View>
      {footer && <Separator />}
      {footer}
    </Card>
  )
}
