import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { NotchPanel } from '@/components/notches/notch-panel'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { QuickSetupChips } from '@/components/setups/quick-setup-chips'
import { SetupLabel } from '@/components/setups/setup-label'
import { Card } from '@/components/ui/card'
import { SafeScreen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { useLayout } from '@/lib/theme'

import { LevelCard } from './level-card'
import { Notices } from './notices'
import { PredictRow } from './predict-row'
import { StageSwitches } from './stage-switches'
import { TopBar } from './top-bar'

/** The least widths at which each arrangement has room for its controls. */
const SIDEWAYS_FROM_WIDTH = 620
const DESK_FROM_WIDTH = 740
const ONE_ROW_FROM_WIDTH = 1240

/** Fills its height, and scrolls only when a banner, large text or a small phone leaves too little. */
function Column({ spacing, children }: { spacing: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView bounces={false} contentContainerClassName={`grow ${spacing}`}>
      {children}
    </ScrollView>
  )
}

function Upright({ compact }: { compact: boolean }): ReactElement {
  return (
    <Column spacing={compact ? 'gap-1.5 px-2 py-1.5' : 'gap-2 p-2'}>
      <TopBar>
        <SetupLabel className="min-w-[6.75rem] flex-1 flex-col items-stretch gap-0 pl-0.5" />
      </TopBar>
      <QuickSetupChips />
      <PermissionBanner />
      <PredictRow className={compact ? 'min-h-16' : 'min-h-20'} />
      <LevelCard className={compact ? '' : 'min-h-[194px]'} footer={<StageSwitches />} />
      <Notices />
      <NotchPanel />
    </Column>
  )
}

function Sideways(): ReactElement {
  return (
    <>
      <View className="px-2 pt-2">
        <TopBar>
          <QuickSetupChips className="flex-1" />
        </TopBar>
      </View>
      <View className="flex-1 flex-row">
        <View className="w-[47%] min-w-[304px]">
          <Column spacing="gap-1.5 pb-2 pl-2 pt-1.5">
            <SetupLabel className="px-1" />
            <PredictRow className="min-h-16 grow" />
            <LevelCard className="grow" footer={<StageSwitches />} />
          </Column>
        </View>
        <View className="flex-1">
          <Column spacing="gap-2 p-2">
            <PermissionBanner />
            <Notices />
            <NotchPanel />
          </Column>
        </View>
      </View>
    </>
  )
}

/** A tablet or a laptop: the controls side by side, and the notches across the whole width. */
function Desk({ oneRow }: { oneRow: boolean }): ReactElement {
  return (
    <Column spacing="gap-3 p-4">
      <TopBar>
        <SetupLabel className="flex-1 px-2" />
        {oneRow && <QuickSetupChips className="pr-2" />}
      </TopBar>
      {!oneRow && <QuickSetupChips />}
      <PermissionBanner />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-3">
          <PredictRow className="grow" />
          <Card className="p-0">
            <StageSwitches />
          </Card>
        </View>
        <LevelCard className="min-h-40 flex-1" />
      </View>
      <Notices />
      <NotchPanel />
    </Column>
  )
}

function Arrangement(): ReactElement {
  const { width } = useWindowDimensions()
  const { landscape, wide, compact } = useLayout()
  if (wide && width >= DESK_FROM_WIDTH) return <Desk oneRow={width >= ONE_ROW_FROM_WIDTH} />
  if (landscape && width >= SIDEWAYS_FROM_WIDTH) return <Sideways />
  return <Upright compact={compact} />
}

export function MainScreen(): ReactElement {
  const { t } = useTranslation('common')
  return (
    <SafeScreen>
      <Text variant="title" className="absolute h-px w-px overflow-hidden opacity-0">
        {t('tabs.main')}
      </Text>
      <Arrangement />
    </SafeScreen>
  )
}
