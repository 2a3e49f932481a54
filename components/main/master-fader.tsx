import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { adjustable } from '@/components/ui/accessibility'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useCanProcess } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'
import { changeChain, useSettings } from '@/lib/settings'

import { GAIN_STEP_DB, MAX_GAIN_DB, MIN_GAIN_DB, snapGain } from './fader-law'
import { FaderTrack } from './fader-track'
import { useHeldBackDb } from './use-held-back'

function nudge(byDb: number): void {
  changeChain({ masterGainDb: snapGain(useSettings.getState().lastState.masterGainDb + byDb) })
}

function Fader({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation('main')
  const format = useFormat()
  const gainDb = useSettings((settings) => settings.lastState.masterGainDb)
  const heldBackDb = useHeldBackDb()
  const written = format.db(gainDb, { digits: 1, signed: true })
  return (
    <View
      testID="fader"
      className={cn('flex-1 gap-0.5 rounded-sm', disabled && 'opacity-40')}
      {...adjustable({
        label: t('masterGain'),
        value: gainDb,
        valueText: written,
        min: MIN_GAIN_DB,
        max: MAX_GAIN_DB,
        disabled,
        onStep: (steps) => nudge(steps * GAIN_STEP_DB),
      })}
    >
      <View className="flex-row flex-wrap items-baseline justify-between px-1">
        <Text variant="muted" className="font-medium">
          {t('masterGain')}
        </Text>
        <Text variant="number" className="font-semibold text-lg leading-[1.375rem]">
          {written}
        </Text>
      </View>
      <FaderTrack gainDb={gainDb} heldBackDb={heldBackDb} disabled={disabled} />
    </View>
  )
}

export function MasterFader(): ReactElement {
  const { t } = useTranslation('main')
  const disabled = !useCanProcess()
  const button = { variant: 'outline', className: 'mb-2.5', disabled } as const
  return (
    <View className="flex-row items-end gap-1.5">
      <IconButton icon={Minus} label={t('gainDown')} onPress={() => nudge(-1)} {...button} />
      <Fader disabled={disabled} />
      <IconButton icon={Plus} label={t('gainUp')} onPress={() => nudge(1)} {...button} />
    </View>
  )
}
