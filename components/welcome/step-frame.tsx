import X from 'lucide-react-native/icons/x'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Button, IconButton } from '@/components/ui/button'
import { SafeScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useLayout } from '@/lib/theme'
import type { WelcomeFlow } from '@/lib/welcome/use-welcome-flow'

import { StepProgress } from './step-progress'

export interface StepProps {
  flow: WelcomeFlow
}

export interface StepAction {
  label: string
  onPress: () => void
  disabled?: boolean
}

interface StepFrameProps extends StepProps {
  /** Takes the place of Continue. */
  primary?: StepAction
  /** The other way on. */
  secondary?: StepAction
  children: ReactNode
}

/** The page that every step shares: progress, the step's words, its content and the way on. */
export function StepFrame({ flow, primary, secondary, children }: StepFrameProps): ReactElement {
  const { t } = useTranslation(['welcome', 'common'])
  const { landscape, compact, wide } = useLayout()
  const column = cn('w-full self-center px-5', landscape ? 'max-w-[960px]' : 'max-w-[560px]')
  const otherWay = secondary && <Button variant="ghost" className="shrink" {...secondary} />

  return (
    <SafeScreen>
      <View className={cn(column, 'min-h-12 flex-row items-center justify-between')}>
        <StepProgress position={flow.position} />
        {flow.replay && (
          <IconButton icon={X} label={t('common:close')} className="-mr-3" onPress={flow.leave} />
        )}
      </View>

      <ScrollView tabIndex={0} contentContainerClassName={cn('grow', wide && 'justify-center')}>
        <View
          className={cn(
            column,
            'pb-4',
            landscape ? 'flex-row items-start gap-8' : compact ? 'gap-4' : 'gap-6 pt-6'
          )}
        >
          <View className={cn('gap-2', landscape && 'flex-1')}>
            <Text variant="eyebrow" className="text-accent">
              {t(`${flow.step}.label`)}
            </Text>
            <Text
              variant="display"
              maxFontSizeMultiplier={1.4}
              className={compact ? 'text-[28px] leading-[33px]' : 'text-[38px] leading-[43px]'}
            >
              {t(`${flow.step}.title`)}
            </Text>
            <Text className={cn('text-muted', compact && 'text-[0.9375rem] leading-[1.375rem]')}>
              {t(`${flow.step}.lead`)}
            </Text>
          </View>
          <View className={cn('gap-3', landscape && 'flex-1')}>{children}</View>
        </View>
      </ScrollView>

      <View className={cn('border-t border-line', compact ? 'py-2' : 'py-3')}>
        <View className={cn(column, 'gap-1')}>
          {!landscape && otherWay}
          <View className="flex-row items-center gap-3">
            {flow.position > 0 && (
              <Button
                variant="outline"
                className="min-h-12"
                label={t('common:back')}
                onPress={flow.back}
              />
            )}
            {landscape && <View className="flex-1 flex-row justify-end">{otherWay}</View>}
            <Button
              className={cn('min-h-12', landscape ? 'min-w-44 shrink' : 'flex-1')}
              {...(primary ?? { label: t('common:continue'), onPress: flow.next })}
            />
          </View>
        </View>
      </View>
    </SafeScreen>
  )
}
