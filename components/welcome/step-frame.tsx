import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native'

import { Headline } from '@/components/help/headline'
import { Button, IconButton } from '@/components/ui/button'
import { Card, Separator } from '@/components/ui/card'
import { SafeScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useLayout } from '@/lib/theme'
import type { WelcomeFlow } from '@/lib/welcome/use-welcome-flow'

import { StepProgress } from './step-progress'

const APP_NAME = 'Feedback Suppression'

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
  picture?: ReactNode
  /** Shares the picture's card, or in landscape takes the free space under the words. */
  detail?: ReactNode
  children?: ReactNode
}

/** The page that every step shares: progress, the step's words, its content and the way on. */
export function StepFrame({
  flow,
  primary,
  secondary,
  picture,
  detail,
  children,
}: StepFrameProps): ReactElement {
  const { t } = useTranslation(['welcome', 'common'])
  const { landscape, compact, wide } = useLayout()
  const column = cn('w-full self-center px-5', landscape ? 'max-w-[960px]' : 'max-w-[560px]')
  const otherWay = secondary && <Button variant="ghost" className="shrink" {...secondary} />
  const back = { variant: 'outline', label: t('common:back'), onPress: flow.back } as const
  const title = t(`${flow.step}.title`)

  // The button that was pressed has gone with its step, so a screen reader needs a new place.
  const words = useRef<View>(null)
  useEffect(() => {
    if (flow.position === 0) return
    if (Platform.OS === 'web') words.current?.focus()
    else AccessibilityInfo.announceForAccessibility(title)
  }, [flow.position, title])

  return (
    <SafeScreen>
      <View className={cn(column, 'min-h-12 flex-row items-center justify-between gap-2')}>
        {!flow.replay && (
          <Text
            variant="eyebrow"
            allowFontScaling={false}
            className="shrink text-[12px] leading-[16px] text-ink"
          >
            {APP_NAME}
          </Text>
        )}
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
            landscape ? 'flex-row items-start gap-6' : compact ? 'gap-4' : 'gap-6 pt-6'
          )}
        >
          <View
            ref={words}
            tabIndex={-1}
            className={cn('gap-2 web:outline-none', landscape && 'flex-[6]')}
          >
            <Text variant="eyebrow" className="text-accent">
              {t(`${flow.step}.label`)}
            </Text>
            <Headline large={!compact}>{title}</Headline>
            <Text className={cn('text-muted', compact && 'text-[0.9375rem] leading-[1.375rem]')}>
              {t(`${flow.step}.lead`)}
            </Text>
            {landscape && detail && <View className="pt-1">{detail}</View>}
          </View>
          <View className={cn('gap-3', landscape && 'flex-[5]')}>
            {picture && (
              <Card>
                {picture}
                {!landscape && detail && (
                  <>
                    <Separator />
                    {detail}
                  </>
                )}
              </Card>
            )}
            {children}
          </View>
        </View>
      </ScrollView>

      <View className={cn('border-t border-line', compact ? 'py-2' : 'py-3')}>
        <View className={cn(column, 'gap-1')}>
          {!landscape && otherWay}
          <View className="flex-row items-center gap-3">
            {flow.position > 0 &&
              (landscape ? (
                <Button {...back} className="min-h-12" />
              ) : (
                <IconButton {...back} icon={ArrowLeft} className="w-14 self-stretch" />
              ))}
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
