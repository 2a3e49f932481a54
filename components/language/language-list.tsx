import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RadioList } from '@/components/ui/radio-list'
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/lib/i18n'
import { updateSettings, useSettings } from '@/lib/settings'

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], lang: value }))

export function LanguageList({ onChosen }: { onChosen?: () => void }): ReactElement {
  const { t } = useTranslation('language')
  const language = useSettings((settings) => settings.language)

  return (
    <RadioList
      label={t('title')}
      value={language}
      options={OPTIONS}
      onChange={(chosen) => {
        updateSettings({ language: chosen as Language })
        onChosen?.()
      }}
    />
  )
}
