import { router } from 'expo-router'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useEngineStatus } from '@/lib/engine'
import { helpHref } from '@/lib/help/topics'
import { useFormat } from '@/lib/i18n'
import { useMicrophoneMissing } from '@/lib/permission'
import { isPractising, useSettings } from '@/lib/settings'

import { STATUS_TOPICS, statusLineFor, type StatusLine } from './status-line'
import { useLastingHeldBackDb } from './use-held-back'

const FIGURE = /(\d+\sdB)/
const INKS: Partial<Record<StatusLine, string>> = {
  off: 'text-muted',
  learning: 'text-ink',
  cancelling: 'text-ink',
}

/** What Predict is doing. It leads to the Help topic for whatever it says. */
export function PredictStatus(): ReactElement {
  const { t } = useTranslation(['main', 'common'])
  const format = useFormat()
  const practising = useSettings(isPractising)
  const microphoneMissing = useMicrophoneMissing() && !practising
  const predictOn = useSettings((settings) => settings.lastState.predictOn)
  const line = useEngineStatus((status) => statusLineFor(status, { predictOn, microphoneMissing }))
  const cancelDb = useEngineStatus((status) => Math.max(0, Math.round(status.cancelDb)))
  const heldBackDb = useLastingHeldBackDb()
  const [words, figure, rest] = t(`status.${line}`, { db: format.number(cancelDb) }).split(FIGURE)

  return (
    <Pressable
      role="button"
      onPress={() => router.push(helpHref(heldBackDb > 0 ? 'holdingBack' : STATUS_TOPICS[line]))}
      accessibilityHint={t('common:help')}
      className="min-h-11 shrink grow-[4] basis-[6.5rem] flex-row items-center rounded-md pl-2.5 pr-1 active:opacity-60"
    >
      <View className="flex-1">
        <Text
          testID="predict-status"
          variant="number"
          className={cn('text-base leading-[1.25rem]', INKS[line] ?? 'text-danger')}
        >
          {words}
          {figure !== undefined && (
            <Text variant="number" className="font-semibold text-[1.375rem] leading-[1.5rem]">
              {figure}
            </Text>
          )}
          {rest}
        </Text>
        {heldBackDb > 0 && (
          <Text
            testID="holding-back"
            variant="number"
            className="text-[0.8125rem] leading-[1rem] text-warn"
          >
            {t('status.holdingBack', { db: format.number(heldBackDb) })}
          </Text>
        )}
      </View>
      <Icon as={ChevronRight} size={16} color="muted" />
    </Pressable>
  )
}
