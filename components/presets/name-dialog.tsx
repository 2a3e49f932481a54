import type { ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { TextField } from '@/components/ui/text-field'
import type { PresetResult } from '@/lib/presets'

import { usePresetMessages } from './use-preset-messages'

interface NameDialogProps {
  title: string
  description?: string
  initialName?: string
  /** Checks the name against what is stored. The dialog stays open, as typed, on any problem. */
  save: (name: string) => PresetResult
  /** `draft` is what was typed and not saved. */
  onClose: (draft: string) => void
}

export function NameDialog({
  initialName = '',
  save,
  onClose,
  ...words
}: NameDialogProps): ReactElement {
  const { t } = useTranslation(['presets', 'common'])
  const { describe, announce } = usePresetMessages()
  const { control, handleSubmit, setError } = useForm({ defaultValues: { name: initialName } })
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'name' })

  const cancel = (): void => onClose(value)
  const submit = handleSubmit(({ name }) => {
    const result = save(name)
    if (result.problem) {
      setError('name', { message: describe(result.problem) }, { shouldFocus: true })
      return
    }
    announce(result)
    onClose('')
  })

  return (
    <Dialog
      open
      onClose={cancel}
      {...words}
      footer={
        <>
          <Button variant="outline" className="grow" label={t('common:cancel')} onPress={cancel} />
          <Button className="grow" label={t('common:save')} onPress={() => void submit()} />
        </>
      }
    >
      <TextField
        ref={ref}
        label={t('name')}
        value={value}
        error={error?.message}
        onChangeText={onChange}
        onSubmitEditing={() => void submit()}
        autoFocus
        selectTextOnFocus
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
      />
    </Dialog>
  )
}
