import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { ShownNotch } from '@/lib/engine'
import { useFormat } from '@/lib/i18n'

export interface NotchWords {
  frequency: string
  depth: string
  phase: string
  spoken: string
}

export function useNotchWords(): (notch: ShownNotch) => NotchWords {
  const { t } = useTranslation('main')
  const format = useFormat()
  return useMemo(() => {
    const phases = {
      new: t('notches.phase.new'),
      held: t('notches.phase.held'),
      releasing: t('notches.phase.releasing'),
    }
    return (notch) => {
      const frequency = format.frequency(notch.freqHz)
      const depth = format.db(notch.depthDb)
      const phase = phases[notch.phase]
      return { frequency, depth, phase, spoken: `${frequency}, ${depth}, ${phase}` }
    }
  }, [t, format])
}
