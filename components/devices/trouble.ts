import { useEffect, useState } from 'react'

import { useCanProcess, useEngineStatus, useEngineStore } from '@/lib/engine'

export type Trouble =
  'deviceLost' | 'stalled' | 'interrupted' | 'failed' | 'stopped' | 'wrongRate' | 'silentInput'

/** The audio is stopped for a moment at launch and on the way to and from the Practice room. */
const STOPPED_AFTER_MS = 3000

/** True once the audio has stayed stopped although it may run, as after Stop in the notification. */
function useStayedStopped(canProcess: boolean): boolean {
  const stopped = useEngineStatus(({ session }) => session === 'stopped') && canProcess
  const [stayed, setStayed] = useState(false)
  useEffect(() => {
    if (!stopped) return
    const timer = setTimeout(() => setStayed(true), STOPPED_AFTER_MS)
    return () => {
      clearTimeout(timer)
      setStayed(false)
    }
  }, [stopped])
  return stayed
}

/** The one thing most in the way of the sound. A missing permission has a banner of its own. */
export function useTrouble(): Trouble | null {
  const canProcess = useCanProcess()
  const stayedStopped = useStayedStopped(canProcess)
  return useEngineStore(({ status: { session, fault }, startError }) => {
    if (!canProcess) return null
    if (session === 'stopped' && startError !== null) return 'failed'
    if (session === 'stopped') return stayedStopped ? session : null
    if (session === 'deviceLost') return session
    return session === 'running' || fault === 'stalled' ? fault : session
  })
}
