import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { NoticeList } from '@/components/legal/notice-list'
import { Statements } from '@/components/legal/statements'
import { Screen } from '@/components/ui/screen'

export default function LegalScreen(): ReactElement {
  const { t } = useTranslation('legal')
  return (
    <Screen back title={t('title')} scroll={false}>
      <NoticeList header={<Statements />} />
    </Screen>
  )
}
