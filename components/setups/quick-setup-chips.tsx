import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import { Chip } from '@/components/ui/chip'
import { cn } from '@/lib/cn'
import { useCanProcess } from '@/lib/engine'
import { type BuiltInPreset, QUICK_SETUPS, useActivePreset } from '@/lib/presets'
import { useLayout } from '@/lib/theme'

import { useSetupActions } from './use-setup-actions'

const isEmergency = ({ id }: BuiltInPreset): boolean => id === 'maximumSafety'

/** Maximum Safety is needed when the room howls, so it stays in view if the others must scroll. */
export function QuickSetupChips({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation('setups')
  const { nameOf, apply } = useSetupActions()
  const active = useActivePreset()
  const enabled = useCanProcess()
  const { wide } = useLayout()

  const chip = (setup: BuiltInPreset): ReactElement => (
    <Chip
      key={setup.id}
      label={nameOf(setup)}
      accessibilityHint={t(`about.${setup.id}`)}
      icon={isEmergency(setup) ? ShieldAlert : undefined}
      selected={setup === active}
      stacked={!wide}
      className={cn(
        !wide && (setup === active ? 'px-0.5' : 'px-[3px]'),
        isEmergency(setup) && setup !== active && 'border-outline'
      )}
      disabled={!enabled}
      onPress={() => apply(setup)}
    />
  )

  return (
    <View role="group" aria-label={t('quickSetups')} className={cn('flex-row gap-1', className)}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        tabIndex={enabled ? undefined : 0}
        className="shrink grow-[4]"
        contentContainerClassName="grow gap-1"
      >
        {QUICK_SETUPS.filter((setup) => !isEmergency(setup)).map(chip)}
      </ScrollView>
      {QUICK_SETUPS.filter(isEmergency).map(chip)}
    </View>
  )
}
