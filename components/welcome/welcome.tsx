import { useFocusEffect } from 'expo-router'
import { useCallback, type ComponentType, type ReactElement } from 'react'
import { BackHandler, Platform } from 'react-native'

import { useWelcomeFlow, type WelcomeStep } from '@/lib/welcome/use-welcome-flow'

import { ConnectStep } from './connect-step'
import { FeedbackStep } from './feedback-step'
import { LanguageStep } from './language-step'
import { MicrophoneStep } from './microphone-step'
import type { StepProps } from './step-frame'

const STEPS: Record<WelcomeStep, ComponentType<StepProps>> = {
  language: LanguageStep,
  feedback: FeedbackStep,
  microphone: MicrophoneStep,
  connect: ConnectStep,
}

export function Welcome(): ReactElement {
  const flow = useWelcomeFlow()
  const Step = STEPS[flow.step]

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || flow.position === 0) return
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        flow.back()
        return true
      })
      return () => backButton.remove()
    }, [flow])
  )

  return <Step flow={flow} />
}
