import CircleCheck from 'lucide-react-native/icons/circle-check'
import Usb from 'lucide-react-native/icons/usb'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LevelMeter } from '@/components/main/level-meter'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { AudioDevice } from '@/modules/audio-engine'

/** Names the interface once there is one, over a live meter that proves the microphone. */
export function InputCheck({ found }: { found: AudioDevice | undefined }): ReactElement {
  const { t } = useTranslation('welcome')
  return (
    <View className="gap-2">
      <View aria-live="polite" className="flex-row items-center gap-3">
        <Icon as={found ? CircleCheck : Usb} color={found ? 'go' : 'muted'} />
        <View className="flex-1">
          <Text variant="label">{found?.name ?? t('connect.waiting')}</Text>
          <Text variant="muted">{t(found ? 'connect.speak' : 'connect.appears')}</Text>
        </View>
      </View>
      <LevelMeter source="input" />
    </View>
  )
}
