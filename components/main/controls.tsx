import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Card } from '@/components/ui/card'
import { cn } from '@/lib/cn'

import { LevelMeter, LimiterMeter } from './level-meter'
import { MasterFader } from './master-fader'
import { MuteButton } from './mute-button'
import { PredictStatus } from './predict-status'
import { PredictSwitch } from './predict-switch'
import { StageSwitches } from './stage-switches'

/** Everything that the operator's hand goes to. `roomy` spends spare height on it. */
export function Controls({ roomy }: { roomy: boolean }): ReactElement {
  return (
    <>
      <View className={cn('flex-row flex-wrap gap-2', roomy ? 'min-h-24' : 'min-h-[72px]')}>
        <PredictSwitch />
        <PredictStatus />
        <MuteButton />
      </View>
      <Card className="gap-0 p-0">
        <View className={roomy ? 'gap-3 p-4' : 'px-3 pb-1.5 pt-2.5'}>
          <LevelMeter source="input" />
          <LevelMeter source="output" />
          <LimiterMeter />
        </View>
        <View className={roomy ? 'px-4 pb-4' : 'px-3 pb-1'}>
          <MasterFader />
        </View>
        <StageSwitches />
      </Card>
    </>
  )
}
