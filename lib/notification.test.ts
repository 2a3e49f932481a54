import { i18n } from '@/lib/i18n'
import { resources } from '@/locales'
import { audioEngine } from '@/modules/audio-engine'

import { followNotificationText } from './notification'

test("the notification follows the app's language until it is told to stop", async () => {
  const setNotificationText = jest.fn()
  audioEngine.setNotificationText = setNotificationText

  const stop = followNotificationText()
  await i18n.changeLanguage('de')
  stop()
  await i18n.changeLanguage('fr')

  expect(setNotificationText.mock.calls).toEqual([
    [resources.en.system.notification],
    [resources.de.system.notification],
  ])
})
