import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/ui/list-row'
import { LANGUAGE_NAMES } from '@/lib/i18n'
import { useSettings } from '@/lib/settings'

import { LanguageDialog } from './language-dialog'

export function LanguageRow(): ReactElement {
  const { t } = useTranslation('language')
  const language = useSettings((settings) => settings.language)
  const [open, setOpen] = useState(false)
  return (
    <>
      <ListRow
        icon={Languages}
        title={t('title')}
        value={LANGUAGE_NAMES[language]}
        onPress={() => setOpen(true)}
      />
      <LanguageDialog open={open} onClose={() => setOpen(false)} />
    </>
  )
}
