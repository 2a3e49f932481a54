import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { NotchPanel } from '@/components/notches/notch-panel'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { SetupLabel } from '@/components/setups/setup-label'
import { SafeScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useLayout } from '@/lib/theme'

import { Controls } from './controls'
import { Notices } from './notices'
import { TopBar } from './top-bar'

/** Narrower than this, two columns would each be too thin for their controls. */
const TWO_COLUMNS_FROM_WIDTH = 620
const ONE_ROW_FROM_WIDTH = 760

/** Fills its height, and scrolls only when a banner, large text or a small phone leaves too little. */
function Column({ className, children }: { className: string; children: ReactNode }): ReactElement {
  return (
    <View className={className}>
      <ScrollView bounces={false} contentContainerClassName="grow gap-2 p-2">
        {children}
      </ScrollView>
    </View>
  )
}

export function MainScreen(): ReactElement {
  const { t } = useTranslation('common')
  const { width } = useWindowDimensions()
  const { landscape, wide, compact } = useLayout()
  const roomy = wide && !compact
  const title = (
    <Text variant="title" className="absolute h-px w-px overflow-hidden opacity-0">
      {t('tabs.main')}
    </Text>
  )

  if (landscape && width >= TWO_COLUMNS_FROM_WIDTH) {
    return (
      <SafeScreen>
        {title}
        <View className="px-2 pt-2">
          <TopBar oneRow />
        </View>
        <View className="flex-1 flex-row">
          <Column className="-mr-2 w-[48%] max-w-[460px]">
            <SetupLabel className="-my-0.5 px-1" />
            <Controls roomy={roomy} />
          </Column>
          <Column className="flex-1">
            <PermissionBanner />
            <Notices />
            <NotchPanel />
          </Column>
        </View>
      </SafeScreen>
    )
  }

  return (
    <SafeScreen>
      {title}
      <Column className={cn('flex-1', roomy && 'p-2')}>
        <TopBar oneRow={width >= ONE_ROW_FROM_WIDTH} />
        <PermissionBanner />
        <SetupLabel className="-my-0.5 px-1" />
        <Controls roomy={roomy} />
        <Notices />
        <NotchPanel />
      </Column>
    </SafeScreen>
  )
}
