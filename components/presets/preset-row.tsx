import type { TFunction } from 'i18next'
import Check from 'lucide-react-native/icons/check'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import { memo, type ReactElement, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type SetupActions, useSetupActions } from '@/components/setups/use-setup-actions'
import { Button, IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useCanProcess } from '@/lib/engine'
import { type Format, useFormat } from '@/lib/i18n'
import type { Preset, UserPreset } from '@/lib/presets'

interface RowTools extends SetupActions {
  t: TFunction<['presets', 'setups']>
  format: Format
  enabled: boolean
}

/** What every row needs, subscribed to once for the list. */
export function useRowTools(): RowTools {
  const { t } = useTranslation(['presets', 'setups'])
  const format = useFormat()
  const actions = useSetupActions()
  const enabled = useCanProcess()
  return useMemo(() => ({ t, format, enabled, ...actions }), [t, format, enabled, actions])
}

interface PresetRowProps {
  tools: RowTools
  preset: Preset
  active: boolean
  /** The rows of a section draw one card between them. */
  first: boolean
  last: boolean
  onMenu: (preset: UserPreset) => void
}

/** Only the button applies a preset, so that a tap while scrolling cannot change the sound. */
export const PresetRow = memo(function PresetRow({
  tools: { t, format, enabled, nameOf, apply },
  preset,
  active,
  first,
  last,
  onMenu,
}: PresetRowProps): ReactElement {
  const name = nameOf(preset)
  const applyLabel = t(active ? 'active' : 'apply')

  return (
    <View
      testID={`${preset.kind}-preset`}
      className={cn(
        'flex-row items-center border-x border-b border-line bg-card py-2.5 pl-4',
        preset.kind !== 'user' && 'pr-3',
        first && 'rounded-t-lg border-t',
        last && 'rounded-b-lg'
      )}
    >
      <View accessible className="flex-1 gap-0.5 pr-3">
        <Text variant="label">{name}</Text>
        <Text variant="muted">
          {preset.kind === 'user'
            ? t('updated', { date: format.date(preset.updatedAt) })
            : t(`setups:about.${preset.id}`)}
        </Text>
      </View>
      <Button
        variant="outline"
        label={applyLabel}
        aria-label={t('actionOn', { action: applyLabel, name })}
        icon={active ? Check : undefined}
        className={cn('max-w-[45%] gap-1 px-3', active && 'border-accent bg-accent-soft')}
        disabled={!enabled}
        onPress={() => apply(preset)}
      />
      {preset.kind === 'user' && (
        <IconButton
          icon={EllipsisVertical}
          label={t('actionOn', { action: t('more'), name })}
          onPress={() => onMenu(preset)}
        />
      )}
    </View>
  )
})
