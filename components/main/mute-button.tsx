import Volume2 from 'lucide-react-native/icons/volume-2'
import VolumeX from 'lucide-react-native/icons/volume-x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { toggleMute, useCanProcess, useEngineStatus } from '@/lib/engine'

export function MuteButton(): ReactElement {
  const { t } = useTranslation('main')
  const muted = useEngineStatus((status) => status.muted)
  const disabled = !useCanProcess()
  return (
    <Pressable
      role="button"
      testID="mute"
      disabled={disabled}
      onPress={toggleMute}
      className={cn(
        'grow basis-[4.75rem] items-center justify-center gap-0.5 rounded-lg border px-1 py-1 active:opacity-70',
        muted ? 'border-danger bg-danger' : 'border-outline bg-card',
        disabled && 'opacity-40'
      )}
    >
      <Icon as={muted ? VolumeX : Volume2} size={26} color={muted ? 'on-danger' : 'ink'} />
      <Text
        variant="label"
        className={cn('text-center font-semibold leading-[1.0625rem]', muted && 'text-on-danger')}
      >
        {t(muted ? 'unmute' : 'mute')}
      </Text>
    </Pressable>
  )
}
