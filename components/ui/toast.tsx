import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactElement } from 'react'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Toast, { type ToastConfigParams } from 'react-native-toast-message'

import { cn } from '@/lib/cn'

import { Icon } from './icon'
import { Text } from './text'

interface ToastMessage {
  title: string
  description?: string
  tone?: 'success' | 'error'
}

export function showToast({ title, description, tone = 'success' }: ToastMessage): void {
  Toast.show({
    type: tone,
    text1: title,
    text2: description,
    visibilityTime: tone === 'error' ? 6000 : 2500,
  })
  AccessibilityInfo.announceForAccessibility([title, description].filter(Boolean).join('. '))
}

function ToastCard({
  type,
  text1,
  text2,
  isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
  if (!isVisible) return null
  const error = type === 'error'
  const ink = error ? 'text-on-danger' : 'text-paper'
  return (
    <View
      role="alert"
      testID="toast"
      className={cn(
        'min-h-11 w-full max-w-[420px] flex-row items-center gap-2.5 rounded-lg px-4 py-2',
        error ? 'bg-danger' : 'bg-ink'
      )}
    >
      <Icon as={error ? CircleAlert : CircleCheck} color={error ? 'on-danger' : 'paper'} />
      <View className="shrink">
        <Text variant="label" className={ink}>
          {text1}
        </Text>
        {text2 !== undefined && (
          <Text variant="muted" className={ink}>
            {text2}
          </Text>
        )}
      </View>
    </View>
  )
}

const CONFIG = { success: ToastCard, error: ToastCard }

/** Touches pass through a toast, so it never stands between a finger and Mute. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View className="absolute inset-x-2 inset-y-0" pointerEvents="none">
      <Toast config={CONFIG} topOffset={insets.top + 8} swipeable={false} />
    </View>
  )
}
