import type { Href } from 'expo-router'

export const HELP_GROUPS = {
  start: ['soundCheck', 'feedback', 'practice'],
  trouble: [
    'noSound',
    'stillRings',
    'hollow',
    'echo',
    'stuckLearning',
    'sampleRate',
    'permission',
    'deviceLost',
    'interrupted',
  ],
  reading: ['learning', 'cancelling', 'holdingBack', 'notches', 'meters'],
  controls: ['predict', 'mute', 'gain', 'setups', 'clarity', 'limiter', 'notchSettings', 'presets'],
  room: ['wiring', 'mixer', 'devices', 'placement', 'phone', 'bluetooth'],
} as const

export type HelpGroup = keyof typeof HELP_GROUPS
export type HelpTopic = (typeof HELP_GROUPS)[HelpGroup][number]

export const HELP_TOPICS: readonly HelpTopic[] = Object.values(HELP_GROUPS).flat()

export function isHelpTopic(value: unknown): value is HelpTopic {
  return HELP_TOPICS.some((topic) => topic === value)
}

export function helpHref(topic: HelpTopic): Href {
  return { pathname: '/help/[topic]', params: { topic } }
}
