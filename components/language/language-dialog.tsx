import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Dialog } from '@/components/ui/dialog'

import { LanguageList } from './language-list'

interface LanguageDialogProps {
  open: boolean
  onClose: () => void
}

export function LanguageDialog({ open, onClose }: LanguageDialogProps): ReactElement {
  const { t } = useTranslation('language')
  return (
    <Dialog open={open} onClose={onClose} title={t('title')} description={t('note')}>
      <LanguageList onChosen={onClose} />
    </Dialog>
  )
}
