import { useEffect, type ReactNode } from 'react'

import { connectEngine } from './connect'

/** Mounted once, above every screen, so that moving between screens never touches the audio. */
export function EngineProvider({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => connectEngine(), [])
  return children
}
