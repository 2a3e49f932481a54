import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { useCanProcess, useNotches } from '@/lib/engine'
import { useSettings } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'

import { NotchDisplay } from './notch-display'

function Header(): ReactElement {
  const { t } = useTranslation('main')
  const used = useNotches((notches) => notches.length)
  const max = useSettings((settings) => settings.lastState.notchMax)
  const canProcess = useCanProcess()
  return (
    <View className="flex-row flex-wrap items-center justify-between pl-3">
      <View className="shrink grow basis-[7.5rem] flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="heading" className="text-[0.9375rem] leading-[1.25rem]">
          {t('notches.title')}
        </Text>
        <Text variant="number" className="font-sans text-[0.8125rem] leading-[1rem] text-muted">
          {t('notches.count', { used, max })}
        </Text>
      </View>
      <Button
        variant="ghost"
        className="grow basis-[5.5rem] justify-end py-0 pl-0 pr-3"
        label={t('notches.clear')}
        disabled={!canProcess || used === 0}
        onPress={() => audioEngine.clearNotches()}
      />
    </View>
  )
}

/** The Active Notches panel. It takes whatever height is left, and asks for what its labels need. */
export function NotchPanel(): ReactElement {
  const [width, setWidth] = useState(0)
  return (
    <Card testID="notch-panel" className="grow gap-0 p-0">
      <Header />
      <View
        testID="notch-display"
        className="grow"
        // A tab that is out of sight measures nothing, and keeps its last width.
        onLayout={({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)}
      >
        {width > 0 && <NotchDisplay width={width} />}
      </View>
    </Card>
  )
}
