import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { useEngineStatus } from '@/lib/engine'
import { FIRST_RUN_STEPS, STARTING_GAIN_DB } from '@/lib/first-run/steps'
import { finishFirstRun, useFirstRunStep } from '@/lib/first-run/use-first-run'
import { useFormat } from '@/lib/i18n'

/** One line that follows a first-time operator. It gives way whenever a banner has more to say. */
export function FirstRunHint(): ReactElement | null {
  const { t } = useTranslation('welcome')
  const format = useFormat()
  const step = useFirstRunStep()
  const healthy = useEngineStatus(({ session, fault }) => session === 'running' && !fault)
  if (step === null || !healthy) return null

  return (
    <View testID="first-run-hint" className="flex-row items-center rounded-md bg-sage-soft pl-3">
      <View aria-live="polite" className="flex-1 flex-row items-center gap-2.5">
        <Text className="font-mono text-xs text-ink">
          {FIRST_RUN_STEPS.indexOf(step) + 1}/{FIRST_RUN_STEPS.length}
        </Text>
        <Text className="flex-1 font-medium text-sm leading-tight">
          {t(`hint.${step}`, { db: format.db(STARTING_GAIN_DB) })}
        </Text>
      </View>
      <IconButton icon={X} variant="ghost" label={t('hint.dismiss')} onPress={finishFirstRun} />
    </View>
  )
}
