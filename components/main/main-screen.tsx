import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/ui/screen'
import { SwitchRow } from '@/components/ui/switch'
import { setPredict } from '@/lib/engine'
import { useSettings } from '@/lib/settings'

export function MainScreen(): ReactElement {
  const { t } = useTranslation(['main', 'common'])
  const on = useSettings((settings) => settings.lastState.predictOn)
  return (
    <Screen title={t('common:tabs.main')}>
      <SwitchRow label={t('predict')} checked={on} onCheckedChange={setPredict} />
    </Screen>
  )
}
