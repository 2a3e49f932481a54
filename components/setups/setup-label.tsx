import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useActiveSetup } from '@/lib/presets'

import { useSetupActions } from './use-setup-actions'

/** Names the setup in use, or says that it has been changed by hand. */
export function SetupLabel({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('setups')
  const { nameOf } = useSetupActions()
  const setup = useActiveSetup()
  return (
    <View accessible className={cn('min-w-0 shrink flex-row items-baseline gap-2', className)}>
      <Text variant="eyebrow" className="leading-[0.75rem]">
        {t('current')}
      </Text>
      <Text
        testID="setup-label"
        variant="label"
        numberOfLines={2}
        className="shrink text-sm leading-[1rem]"
      >
        {typeof setup === 'string' ? t(setup) : nameOf(setup)}
      </Text>
    </View>
  )
}
