import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SwitchSurface, SwitchTrack, type SwitchProps } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { useCanProcess } from '@/lib/engine'
import { changeChain, isClarityChainOn, setClarityChain, useSettings } from '@/lib/settings'

function StageSwitch(props: SwitchProps): ReactElement {
  return (
    <SwitchSurface
      className="grow flex-row items-center gap-2 px-3"
      disabled={!useCanProcess()}
      {...props}
    >
      <SwitchTrack small checked={props.checked} />
      <Text variant="label" className="shrink text-sm">
        {props.label}
      </Text>
    </SwitchSurface>
  )
}

export function StageSwitches(): ReactElement {
  const { t } = useTranslation('main')
  const clarityOn = useSettings((settings) => isClarityChainOn(settings.lastState))
  const limiterOn = useSettings((settings) => settings.lastState.limiterOn)
  return (
    <View className="flex-row flex-wrap">
      <StageSwitch
        label={t('clarityChain')}
        checked={clarityOn}
        onCheckedChange={setClarityChain}
      />
      <StageSwitch
        label={t('limiter')}
        checked={limiterOn}
        onCheckedChange={(on) => changeChain({ limiterOn: on })}
      />
    </View>
  )
}
