import type { BottomTabBarProps } from 'expo-router/js-tabs'
import AudioWaveform from 'lucide-react-native/icons/audio-waveform'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Settings from 'lucide-react-native/icons/settings'
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import type { EdgeInsets } from 'react-native-safe-area-context'

import { keyHandlers } from '@/components/ui/accessibility'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'

const TABS = [
  { route: 'index', name: 'main', icon: AudioWaveform },
  { route: 'chain', name: 'chain', icon: SlidersVertical },
  { route: 'presets', name: 'presets', icon: Bookmark },
  { route: 'settings', name: 'settings', icon: Settings },
] as const

interface TabBarProps extends Pick<BottomTabBarProps, 'state' | 'navigation'> {
  /** Down the left side instead of along the bottom. */
  rail: boolean
  insets: EdgeInsets
}

export function TabBar({ state, navigation, rail, insets }: TabBarProps): ReactElement {
  const { t } = useTranslation('common')
  return (
    <View
      role="navigation"
      className={cn('border-line bg-card', rail ? 'border-r' : 'border-t')}
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left,
        paddingTop: rail ? insets.top : 0,
        paddingRight: rail ? 0 : insets.right,
      }}
    >
      <View
        role="tablist"
        aria-label={t('tabs.label')}
        className={rail ? 'flex-1 justify-center gap-2' : 'flex-row'}
      >
        {TABS.map(({ route, name, icon }) => {
          const selected = state.routes[state.index].name === route
          const open = (): void => navigation.navigate(route)
          return (
            <Pressable
              key={route}
              role="tab"
              aria-selected={selected}
              onPress={open}
              className={cn(
                'min-h-12 items-center justify-center px-1 py-1 active:opacity-60',
                rail ? 'min-w-16' : 'flex-1'
              )}
              {...keyHandlers({ ' ': open })}
            >
              <View
                className={cn(
                  'rounded-full px-3.5 py-[3px]',
                  selected ? 'bg-accent-soft' : 'bg-transparent'
                )}
              >
                <Icon as={icon} color={selected ? 'accent' : 'muted'} />
              </View>
              <Text
                variant="caption"
                numberOfLines={1}
                maxFontSizeMultiplier={1}
                className={cn(
                  'text-[12px] leading-[16px]',
                  selected ? 'font-semibold text-accent' : 'font-medium'
                )}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}
