import { openSettings } from 'expo-linking'
import { useTranslation } from 'react-i18next'
import { Platform } from 'react-native'

import { adviceFor, type Problem, type Remedy } from './advice'
import { requestPermission, usePermissionStore } from './store'

// Checking again goes through a request, so that a microphone found just now is asked for too.
const REMEDIES: Record<Remedy, () => Promise<void>> = {
  ask: requestPermission,
  checkAgain: requestPermission,
  openSettings,
}

export interface PermissionAdvice {
  problem: Problem
  title: string
  message: string
  actionLabel: string
  act(): Promise<void>
  asking: boolean
}

/** What to tell the user while the microphone is missing; `null` when it is not. */
export function usePermissionAdvice(): PermissionAdvice | null {
  const { t } = useTranslation('permission')
  const { state, lost, asking } = usePermissionStore()
  if (state === null || state === 'granted') return null

  const { problem, remedy } = adviceFor(state, { lost, inBrowser: Platform.OS === 'web' })
  return {
    problem,
    title: t(`problem.${problem}.title`),
    message: t(`problem.${problem}.message`),
    actionLabel: t(`remedy.${remedy}`),
    act: () => REMEDIES[remedy](),
    asking,
  }
}
