import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { WELCOME_STEPS } from '@/lib/welcome/use-welcome-flow'

export function StepProgress({ position }: { position: number }): ReactElement {
  const { t } = useTranslation('welcome')
  const total = WELCOME_STEPS.length
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('progress', { step: position + 1, total })}
      aria-valuemin={1}
      aria-valuemax={total}
      aria-valuenow={position + 1}
      className="flex-row items-center gap-3"
    >
      <Text
        variant="eyebrow"
        allowFontScaling={false}
        className="text-[12px] leading-[16px]"
      >{`0${position + 1} / 0${total}`}</Text>
      <View className="flex-row gap-1.5">
        {WELCOME_STEPS.map((step, index) => (
          <View
            key={step}
            className={cn(
              'h-1.5 rounded-full',
              index === position ? 'w-5' : 'w-1.5',
              index <= position ? 'bg-ink' : 'bg-outline/50'
            )}
          />
        ))}
      </View>
    </View>
  )
}
