import Power from 'lucide-react-native/icons/power'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { SwitchSurface } from '@/components/ui/switch'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { setPredict, useCanProcess } from '@/lib/engine'
import { useSettings } from '@/lib/settings'

export function PredictSwitch(): ReactElement {
  const { t } = useTranslation('main')
  const on = useSettings((settings) => settings.lastState.predictOn)
  return (
    <SwitchSurface
      testID="predict"
      label={t('predict')}
      checked={on}
      onCheckedChange={setPredict}
      disabled={!useCanProcess()}
      className={cn(
        '-m-px min-w-[5rem] grow items-center justify-center gap-0.5 rounded-lg border px-2 py-1',
        on ? 'border-go bg-go' : 'border-outline bg-card'
      )}
    >
      <View
        className={cn(
          'h-7 w-[52px] justify-center rounded-full px-0.5',
          on ? 'items-end bg-on-go/25' : 'items-start bg-line'
        )}
      >
        <View
          className={cn(
            'h-6 w-6 items-center justify-center rounded-full',
            on ? 'bg-on-go' : 'bg-ink'
          )}
        >
          <Icon as={Power} size={14} color={on ? 'go' : 'card'} />
        </View>
      </View>
      <Text variant="label" className={cn('font-semibold', on && 'text-on-go')}>
        {t('predict')}
      </Text>
    </SwitchSurface>
  )
}
