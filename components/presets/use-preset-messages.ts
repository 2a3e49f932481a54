import { useTranslation } from 'react-i18next'

import { showToast } from '@/components/ui/toast'
import { MAX_NAME_LENGTH, MAX_PRESETS, type PresetProblem, type PresetResult } from '@/lib/presets'

interface PresetMessages {
  describe: (problem: PresetProblem) => string
  /** Tells the user how an action went. */
  announce: (result: PresetResult, done?: 'saved' | 'deleted') => void
}

export function usePresetMessages(): PresetMessages {
  const { t } = useTranslation('presets')
  const describe = (problem: PresetProblem): string =>
    t(`problems.${problem}`, { maxLength: MAX_NAME_LENGTH, maxPresets: MAX_PRESETS })
  return {
    describe,
    announce({ preset, problem }, done = 'saved') {
      if (preset) showToast({ title: t(`done.${done}`, { name: preset.name }) })
      else showToast({ title: describe(problem), tone: 'error' })
    },
  }
}
