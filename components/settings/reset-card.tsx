import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { showToast } from '@/components/ui/toast'
import { setMuted } from '@/lib/engine'
import { i18n } from '@/lib/i18n'
import { resetSettings } from '@/lib/settings'

function muteAndReset(): void {
  setMuted(true)
  resetSettings()
  // The reset may have changed the language, so the render's own `t` is out of date.
  showToast({
    title: i18n.t('settings:reset.done'),
    description: i18n.t('settings:reset.doneHint'),
  })
}

export function ResetCard(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'reset' })
  const [asking, setAsking] = useState(false)
  return (
    <Card title={t('heading')} description={t('hint')}>
      <Button
        variant="outline"
        icon={RotateCcw}
        label={t('action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        open={asking}
        destructive
        title={t('title')}
        description={t('description')}
        confirmLabel={t('confirm')}
        onConfirm={muteAndReset}
        onClose={() => setAsking(false)}
      />
    </Card>
  )
}
