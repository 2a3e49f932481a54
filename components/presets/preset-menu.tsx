import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Save from 'lucide-react-native/icons/save'
import Trash from 'lucide-react-native/icons/trash'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { Dialog } from '@/components/ui/dialog'
import { ListRow } from '@/components/ui/list-row'
import {
  deletePreset,
  duplicatePreset,
  overwritePreset,
  renamePreset,
  type UserPreset,
} from '@/lib/presets'

import { NameDialog } from './name-dialog'
import { usePresetMessages } from './use-preset-messages'

interface PresetMenuProps {
  preset: UserPreset
  onClose: () => void
}

/** What can be done to one of the user's presets, and the question that each action asks. */
export function PresetMenu({ preset: { id, name }, onClose }: PresetMenuProps): ReactElement {
  const { t } = useTranslation(['presets', 'common'])
  const { announce } = usePresetMessages()
  const [step, setStep] = useState<'menu' | 'rename' | 'overwrite' | 'delete'>('menu')

  switch (step) {
    case 'menu':
      return (
        <Dialog open title={name} onClose={onClose}>
          <View>
            <ListRow icon={Pencil} title={t('rename')} onPress={() => setStep('rename')} />
            <ListRow
              icon={Save}
              title={t('overwrite.action')}
              onPress={() => setStep('overwrite')}
            />
            <ListRow
              icon={Copy}
              title={t('duplicate')}
              onPress={() => {
                announce(duplicatePreset(id))
                onClose()
              }}
            />
            <ListRow icon={Trash} title={t('common:delete')} onPress={() => setStep('delete')} />
          </View>
        </Dialog>
      )
    case 'rename':
      return (
        <NameDialog
          title={t('renameTitle')}
          initialName={name}
          save={(typed) => renamePreset(id, typed)}
          onClose={onClose}
        />
      )
    case 'overwrite':
      return (
        <ConfirmDialog
          open
          title={t('overwrite.title')}
          description={t('overwrite.description', { name })}
          confirmLabel={t('overwrite.confirm')}
          onConfirm={() => announce(overwritePreset(id))}
          onClose={onClose}
        />
      )
    case 'delete':
      return (
        <ConfirmDialog
          open
          destructive
          title={t('delete.title')}
          description={t('delete.description', { name })}
          confirmLabel={t('common:delete')}
          onConfirm={() => announce(deletePreset(id), 'deleted')}
          onClose={onClose}
        />
      )
  }
}
