import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleHelp from 'lucide-react-native/icons/circle-help'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { cn } from '@/lib/cn'

import { Button, IconButton } from './button'
import { Icon } from './icon'
import { Text } from './text'

const TONES = {
  danger: { icon: CircleAlert, color: 'danger', surface: 'border-danger/40 bg-danger-soft' },
  warning: { icon: TriangleAlert, color: 'warn', surface: 'border-warn/40 bg-warn-soft' },
  info: { icon: Info, color: 'sage', surface: 'border-sage/40 bg-sage-soft' },
} as const

interface BannerProps {
  tone: keyof typeof TONES
  icon?: LucideIcon
  title: string
  description?: string
  actions?: readonly { label: string; onPress: () => void }[]
  onHelp?: () => void
  onDismiss?: () => void
  testID?: string
}

/** The actions share the text's line where they fit, and drop below it where they don't. */
export function Banner({
  tone,
  icon,
  title,
  description,
  actions = [],
  onHelp,
  onDismiss,
  testID,
}: BannerProps): ReactElement {
  const { t } = useTranslation('common')
  const look = TONES[tone]
  return (
    <View
      testID={testID}
      role={tone === 'info' ? 'status' : 'alert'}
      aria-live="polite"
      className={cn(
        'flex-row flex-wrap items-center justify-end gap-x-2 rounded-lg border p-1 pl-3',
        look.surface
      )}
    >
      <View
        className={cn(
          'min-h-9 shrink grow flex-row items-center gap-2.5 py-1 pr-1',
          description ? 'basis-56' : 'basis-32'
        )}
      >
        <Icon as={icon ?? look.icon} color={look.color} />
        <View className="flex-1">
          <Text variant="label" className="font-semibold text-sm">
            {title}
          </Text>
          {description !== undefined && (
            <Text className="text-[0.8125rem] leading-[1.125rem]">{description}</Text>
          )}
        </View>
      </View>
      <View className="max-w-full flex-row flex-wrap items-center justify-end gap-1">
        {actions.map((action) => (
          <Button key={action.label} variant="outline" className="shrink px-3" {...action} />
        ))}
        {onHelp && (
          <IconButton icon={CircleHelp} label={t('helpOn', { topic: title })} onPress={onHelp} />
        )}
        {onDismiss && <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />}
      </View>
    </View>
  )
}
