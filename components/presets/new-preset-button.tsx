import { router, useLocalSearchParams } from 'expo-router'
import Plus from 'lucide-react-native/icons/plus'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { savePreset } from '@/lib/presets'

import { NameDialog } from './name-dialog'

/** Also opens for `/presets?save=1`, which is where "Save as preset" leads. */
export function NewPresetButton(): ReactElement {
  const { t } = useTranslation('presets')
  const { save } = useLocalSearchParams<{ save?: string }>()
  const [pressed, setPressed] = useState(false)
  // A stray tap outside the dialog must not cost what was typed.
  const [draft, setDraft] = useState('')

  return (
    <>
      <Button icon={Plus} label={t('newFromCurrent')} onPress={() => setPressed(true)} />
      {pressed || save ? (
        <NameDialog
          title={t('newTitle')}
          description={t('newHint')}
          initialName={draft}
          save={savePreset}
          onClose={(typed) => {
            setDraft(typed)
            setPressed(false)
            if (save) router.setParams({ save: undefined })
          }}
        />
      ) : null}
    </>
  )
}
