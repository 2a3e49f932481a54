import { router } from 'expo-router'
import { useState } from 'react'

import { updateSettings, useSettings } from '@/lib/settings'

export const WELCOME_STEPS = ['language', 'feedback', 'microphone', 'connect'] as const

export type WelcomeStep = (typeof WELCOME_STEPS)[number]

export interface WelcomeFlow {
  step: WelcomeStep
  position: number
  /** Opened again from Help, perhaps in front of an audience: it must leave the audio alone. */
  replay: boolean
  back: () => void
  /** Goes on from this step, and from the last one to Main. */
  next: () => void
  leave: () => void
}

/** On a first run each step is saved, so closing the app halfway loses nothing. */
export function useWelcomeFlow(): WelcomeFlow {
  const [replay] = useState(() => useSettings.getState().onboardingDone)
  const [position, setPosition] = useState(() => (replay ? 0 : useSettings.getState().welcomeStep))

  function leave(): void {
    updateSettings({ onboardingDone: true, welcomeStep: 0 })
    router.dismissTo('/')
  }

  function goTo(target: number): void {
    if (target === WELCOME_STEPS.length) return leave()
    setPosition(target)
    if (!replay) updateSettings({ welcomeStep: target })
  }

  return {
    step: WELCOME_STEPS[position],
    position,
    replay,
    back: () => goTo(Math.max(position - 1, 0)),
    next: () => goTo(position + 1),
    leave,
  }
}
