import type { ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/lib/cn'

import { MuteButton } from './mute-button'
import { PredictStatus } from './predict-status'
import { PredictSwitch } from './predict-switch'

export function PredictRow({ className }: { className?: string }): ReactElement {
  return (
    <View className={cn('flex-row flex-wrap content-stretch gap-2', className)}>
      <View className="shrink grow-[5] basis-[12rem] flex-row flex-wrap content-stretch rounded-lg border border-line bg-card">
        <PredictSwitch />
        <PredictStatus />
      </View>
      <MuteButton />
    </View>
  )
}
