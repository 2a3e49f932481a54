import { router } from 'expo-router'
import Save from 'lucide-react-native/icons/save'
import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'

interface SaveAsPresetButtonProps extends Pick<ComponentProps<typeof Button>, 'variant'> {
  onLeave?: () => void
}

/** Leads to Presets, with the question for a name already open. */
export function SaveAsPresetButton({ variant, onLeave }: SaveAsPresetButtonProps): ReactElement {
  const { t } = useTranslation('chain')
  return (
    <Button
      icon={Save}
      variant={variant}
      label={t('saveAsPreset')}
      onPress={() => {
        onLeave?.()
        router.navigate('/presets?save=1')
      }}
    />
  )
}
