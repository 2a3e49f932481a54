import { router } from 'expo-router'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { cn } from '@/lib/cn'

import { IconButton } from './button'
import { Text } from './text'

const COLUMN = 'w-full max-w-[720px] self-center px-4'

interface ScreenProps {
  title: string
  description?: string
  back?: boolean
  /** Buttons at the right of the title. */
  actions?: ReactNode
  /** False for content that scrolls by itself. */
  scroll?: boolean
  children: ReactNode
}

/** A page opened by its address has no history, so Back then leads to Main. */
function goBack(): void {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** The ground of every screen, clear of the system's bars and of the tabs. */
export function SafeScreen({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets()
  return (
    <View
      role="main"
      className="flex-1 bg-paper"
      style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
    >
      {children}
    </View>
  )
}

export function Screen({
  title,
  description,
  back,
  actions,
  scroll = true,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation('common')
  const content = (
    <>
      {description !== undefined && <Text variant="muted">{description}</Text>}
      {children}
    </>
  )
  return (
    <SafeScreen>
      <View className={cn(COLUMN, 'min-h-14 flex-row items-center gap-1 py-1.5')}>
        {back && (
          <IconButton icon={ArrowLeft} label={t('back')} className="-ml-3" onPress={goBack} />
        )}
        <Text variant="title" className="flex-1" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {actions}
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        >
          <View className={cn(COLUMN, 'gap-3 pb-6')}>{content}</View>
        </ScrollView>
      ) : (
        <View className={cn(COLUMN, 'flex-1 gap-3')}>{content}</View>
      )}
    </SafeScreen>
  )
}
