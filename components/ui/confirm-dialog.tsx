import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from './button'
import { Dialog } from './dialog'

interface ConfirmDialogProps {
  open: boolean
  title: string
  description?: string
  confirmLabel: string
  destructive?: boolean
  /** `onClose` follows it. */
  onConfirm: () => void
  onClose: () => void
}

export function ConfirmDialog({
  confirmLabel,
  destructive,
  onConfirm,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation('common')
  const confirm = (): void => {
    onConfirm()
    props.onClose()
  }
  return (
    <Dialog
      {...props}
      footer={
        <>
          <Button variant="outline" className="grow" label={t('cancel')} onPress={props.onClose} />
          <Button
            variant={destructive ? 'danger' : 'primary'}
            className="grow"
            label={confirmLabel}
            onPress={confirm}
          />
        </>
      }
    />
  )
}
