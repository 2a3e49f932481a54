import { i18n } from '@/lib/i18n'
import { audioEngine } from '@/modules/audio-engine'

function sendText(): void {
  audioEngine.setNotificationText?.(i18n.t('system:notification', { returnObjects: true }))
}

/** Keeps Android's notification in the app's language, which need not be the phone's. */
export function followNotificationText(): () => void {
  sendText()
  i18n.on('languageChanged', sendText)
  return () => i18n.off('languageChanged', sendText)
}
