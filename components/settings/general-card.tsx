import { router } from 'expo-router'
import Scale from 'lucide-react-native/icons/scale'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { LanguageRow } from '@/components/language/language-row'
import { Card, Separator } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

export function GeneralCard(): ReactElement {
  const { t } = useTranslation(['settings', 'legal'])
  return (
    <Card title={t('general')} className="gap-1 pb-2">
      <LanguageRow />
      <Separator />
      <ListRow
        icon={Scale}
        title={t('legal:title')}
        description={t('legalHint')}
        onPress={() => router.push('/legal')}
      />
    </Card>
  )
}
