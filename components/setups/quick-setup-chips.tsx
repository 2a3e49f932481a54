import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { cn } from '@/lib/cn'
import { useCanProcess } from '@/lib/engine'
import { type BuiltInPreset, QUICK_SETUPS, useActivePreset } from '@/lib/presets'

import { useSetupActions } from './use-setup-actions'

const isEmergency = ({ id }: BuiltInPreset): boolean => id === 'maximumSafety'

/** Maximum Safety stays in view while the others scroll: it is needed when the room howls. */
export function QuickSetupChips({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('setups')
  const { nameOf, apply } = useSetupActions()
  const active = useActivePreset()
  const enabled = useCanProcess()

  const chip = (setup: BuiltInPreset): ReactElement => (
    <Chip
      key={setup.id}
      label={nameOf(setup)}
      accessibilityHint={t(`about.${setup.id}`)}
      icon={isEmergency(setup) ? ShieldAlert : undefined}
      selected={setup === active}
      disabled={!enabled}
      onPress={() => apply(setup)}
    />
  )

  return (
    <View role="group" aria-label={t('quickSetups')} className={cn('flex-row gap-1.5', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        tabIndex={enabled ? undefined : 0}
        className="shrink grow-0"
        contentContainerClassName="gap-1.5"
      >
        {QUICK_SETUPS.filter((setup) => !isEmergency(setup)).map(chip)}
      </ScrollView>
      {QUICK_SETUPS.filter(isEmergency).map(chip)}
    </View>
  )
}
