import { useEffect, type ReactNode } from 'react'

import { connectEngine } from './connect'

let connected = false

/**
 * Connects the engine, and never lets go: Android can tear the whole interface down and build it
 * again in the middle of a service, and the sound must not notice.
 */
export function EngineProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    if (!connected) connectEngine()
    connected = true
  }, [])
  return children
}
