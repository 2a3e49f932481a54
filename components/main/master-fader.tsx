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

function useWrittenGain(): string {
  const gainDb = useSettings((settings) => settings.lastState.masterGainDb)
  return useFormat().db(gainDb, { digits: 1, signed: true })
}

/** The part that follows the gain, kept apart so that a drag renders nothing else. */
function Fader({ disabled }: { disabled: boolean }): ReactElement {
  const { t } = useTranslation('main')
  const gainDb = useSettings((settings) => settings.lastState.masterGainDb)
  const heldBackDb = useHeldBackDb()
  return (
    <View
      testID="fader"
      className={cn('flex-1 rounded-sm', disabled && 'opacity-40')}
      {...adjustable({
        label: t('masterGain'),
        value: gainDb,
        valueText: useWrittenGain(),
        min: MIN_GAIN_DB,
        max: MAX_GAIN_DB,
        disabled,
        onStep: (steps) => nudge(steps * GAIN_STEP_DB),
      })}
    >
      <FaderTrack gainDb={gainDb} heldBackDb={heldBackDb} disabled={disabled} />
    </View>
  )
}

function Figure(): ReactElement {
  return (
    <Text variant="number" className="font-semibold text-lg leading-[1.375rem]">
      {useWrittenGain()}
    </Text>
  )
}

export function MasterFader(): ReactElement {
  const { t } = useTranslation('main')
  const disabled = !useCanProcess()
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row items-baseline justify-between gap-2">
        <Text variant="label" className="shrink text-sm">
          {t('masterGain')}
        </Text>
        <Figure />
      </View>
      <View className="flex-row items-start gap-1.5">
        <IconButton
          icon={Minus}
          variant="outline"
          label={t('gainDown')}
          disabled={disabled}
          onPress={() => nudge(-1)}
        />
        <Fader disabled={disabled} />
        <IconButton
          icon={Plus}
          variant="outline"
          label={t('gainUp')}
          disabled={disabled}
          onPress={() => nudge(1)}
        />
      </View>
    </View>
  )
}
