import { followNotificationText } from '@/lib/notification'
import { watchPermission } from '@/lib/permission'
import { followChain } from '@/lib/settings'
import { audioEngine } from '@/modules/audio-engine'

import { acceptMeters, restMeters } from './meters'
import { followMute } from './mute'
import { acceptNotches } from './notches'
import { followSession } from './session'
import { acceptStatus, isFlowing, useEngineStore } from './store'

function followEvents(): () => void {
  const { setState } = useEngineStore
  const subscriptions = [
    audioEngine.addListener('status', (status) => {
      if (!isFlowing(status)) restMeters()
      if (status.session === 'stopped') acceptNotches([])
      acceptStatus(status)
    }),
    audioEngine.addListener('meters', acceptMeters),
    audioEngine.addListener('notches', acceptNotches),
    audioEngine.addListener('devices', (devices) => setState({ devices })),
    audioEngine.addListener('deviceLost', ({ name }) => setState({ lostDevice: name })),
    audioEngine.addListener('interrupted', (news) =>
      setState({ interruption: news.active ? news : null })
    ),
  ]
  return () => {
    subscriptions.forEach((subscription) => subscription.remove())
    setState(useEngineStore.getInitialState())
    restMeters()
    acceptNotches([])
  }
}

/** Joins the settings and the permission to the engine, until the returned function is called. */
export function connectEngine(): () => void {
  const connections = [
    followEvents(),
    followMute(),
    followChain((chain, options) => audioEngine.setState(chain, options)),
    followNotificationText(),
    followSession(),
    watchPermission(audioEngine),
  ]
  return () => connections.reverse().forEach((disconnect) => disconnect())
}
