import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { applyPreset, type Preset } from '@/lib/presets'

export interface SetupActions {
  nameOf: (preset: Preset) => string
  /** Applies the preset and confirms it on screen. */
  apply: (preset: Preset) => void
}

export function useSetupActions(): SetupActions {
  const { t } = useTranslation('setups')
  return useMemo(() => {
    const nameOf = (preset: Preset): string =>
      preset.kind === 'user' ? preset.name : t(`names.${preset.id}`)
    const apply = (preset: Preset): void => {
      applyPreset(preset)
      showToast({ title: t('applied', { name: nameOf(preset) }) })
    }
    return { nameOf, apply }
  }, [t])
}
