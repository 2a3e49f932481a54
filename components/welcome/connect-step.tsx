import { router } from 'expo-router'
import FlaskConical from 'lucide-react-native/icons/flask-conical'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { DirectWiringDrawing } from '@/components/drawings/wiring-drawings'
import { PermissionBanner } from '@/components/permission/permission-banner'
import { Card, Separator } from '@/components/ui/card'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { ListRow } from '@/components/ui/list-row'
import { setPractice } from '@/lib/engine'
import { usePermission } from '@/lib/permission'
import { useInterfaceSetup } from '@/lib/welcome/use-interface-setup'

import { InputCheck } from './input-check'
import { StepFrame, type StepProps } from './step-frame'

export function ConnectStep({ flow }: StepProps): ReactElement {
  const { t } = useTranslation('welcome')
  const granted = usePermission() === 'granted'
  const choosing = granted && !flow.replay
  const { found, chooseBuiltIn } = useInterfaceSetup(choosing)
  const [warning, setWarning] = useState(false)

  const finish = { label: t('connect.finish'), onPress: flow.next }
  const builtIn = { label: t('connect.builtIn'), onPress: () => setWarning(true) }

  return (
    <StepFrame
      flow={flow}
      primary={choosing && !found ? builtIn : finish}
      secondary={choosing && found ? builtIn : undefined}
      picture={<DirectWiringDrawing />}
      detail={granted ? <InputCheck found={found} /> : <PermissionBanner />}
    >
      {!flow.replay && (
        <Card className="gap-0 py-1">
          {Platform.OS === 'web' && (
            <>
              <ListRow
                icon={FlaskConical}
                title={t('connect.practice')}
                description={t('connect.practiceNote')}
                onPress={() => {
                  setPractice(true)
                  flow.next()
                }}
              />
              <Separator />
            </>
          )}
          <ListRow
            icon={SlidersHorizontal}
            title={t('connect.otherDevices')}
            onPress={() => router.push('/devices')}
          />
        </Card>
      )}

      <ConfirmDialog
        open={warning}
        title={t('connect.warning.title')}
        description={t('connect.warning.text')}
        confirmLabel={t('connect.warning.confirm')}
        onConfirm={() => {
          chooseBuiltIn()
          flow.next()
        }}
        onClose={() => setWarning(false)}
      />
    </StepFrame>
  )
}
