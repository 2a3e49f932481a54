import Languages from 'lucide-react-native/icons/languages'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/ui/button'

import { LanguageDialog } from './language-dialog'

export function LanguageButton(): ReactElement {
  const { t } = useTranslation('language')
  const [open, setOpen] = useState(false)
  return (
    <>
      <IconButton icon={Languages} label={t('title')} onPress={() => setOpen(true)} />
      <LanguageDialog open={open} onClose={() => setOpen(false)} />
    </>
  )
}
