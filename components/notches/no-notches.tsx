import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleOff from 'lucide-react-native/icons/circle-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useEngineStatus } from '@/lib/engine'
import { useSettings } from '@/lib/settings'

/** It only gives the all-clear while the detector is really listening. */
export function NoNotches({ height }: { height: number }): ReactElement {
  const { t } = useTranslation('main')
  const listening = useEngineStatus((status) => status.session === 'running')
  const notchesOn = useSettings((settings) => settings.lastState.notchesOn)
  const calm = listening && notchesOn
  const reason = notchesOn ? 'notches.notListening' : 'notches.off'
  return (
    <View className="flex-row items-center justify-center gap-2 px-3" style={{ minHeight: height }}>
      <Icon as={calm ? CircleCheck : CircleOff} size={18} color={calm ? 'sage' : 'muted'} />
      <Text variant="label" className={calm ? 'shrink text-sage' : 'shrink text-muted'}>
        {t(calm ? 'notches.empty' : reason)}
      </Text>
    </View>
  )
}
