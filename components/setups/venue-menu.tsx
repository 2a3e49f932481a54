import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { Fragment, type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Separator } from '@/components/ui/card'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { cn } from '@/lib/cn'
import { useCanProcess } from '@/lib/engine'
import { useActivePreset, VENUES } from '@/lib/presets'

import { SaveAsPresetButton } from './save-as-preset-button'
import { useSetupActions } from './use-setup-actions'

export function VenueMenu({ className }: { className?: string }): ReactElement {
  const { t } = useTranslation(['setups', 'presets'])
  const { nameOf, apply } = useSetupActions()
  const active = useActivePreset()
  const enabled = useCanProcess()
  const [open, setOpen] = useState(false)
  const chosen = active?.kind === 'venue' ? nameOf(active) : null

  return (
    <>
      <Pressable
        role="button"
        aria-label={chosen ? t('venueChosen', { name: chosen }) : t('venue')}
        aria-expanded={open}
        disabled={!enabled}
        onPress={() => setOpen(true)}
        className={cn(
          'min-h-11 min-w-11 shrink flex-row items-center justify-between gap-1.5 rounded-md border px-3 active:opacity-70',
          chosen ? 'border-accent bg-accent-soft' : 'border-line bg-card',
          !enabled && 'opacity-40',
          className
        )}
      >
        <Text
          variant="label"
          numberOfLines={1}
          className={cn('shrink text-sm', chosen && 'text-accent')}
        >
          {t('venue')}
        </Text>
        <Icon as={ChevronDown} size={16} color={chosen ? 'accent' : 'muted'} />
      </Pressable>
      <Dialog
        open={open && enabled}
        onClose={() => setOpen(false)}
        title={t('venue')}
        description={t('venueHint')}
      >
        <View>
          {VENUES.map((venue) => (
            <Fragment key={venue.id}>
              <Separator />
              <ListRow
                title={nameOf(venue)}
                description={t(`about.${venue.id}`)}
                value={venue === active ? t('presets:active') : undefined}
                onPress={() => {
                  setOpen(false)
                  apply(venue)
                }}
              />
            </Fragment>
          ))}
        </View>
        <SaveAsPresetButton variant="outline" onLeave={() => setOpen(false)} />
      </Dialog>
    </>
  )
}
