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

/** Topics whose points are steps, to be taken in order. */
export const PROCEDURES: readonly HelpTopic[] = [
  'soundCheck',
  'practice',
  'noSound',
  'stillRings',
  'stuckLearning',
  'sampleRate',
  'deviceLost',
  'wiring',
  'mixer',
]

export const RELATED: Record<HelpTopic, readonly HelpTopic[]> = {
  soundCheck: ['wiring', 'placement', 'phone'],
  feedback: ['predict', 'notches', 'holdingBack'],
  practice: ['soundCheck', 'notches'],
  noSound: ['mute', 'wiring', 'permission'],
  stillRings: ['placement', 'mixer', 'holdingBack'],
  hollow: ['notches', 'notchSettings', 'mixer'],
  echo: ['bluetooth', 'wiring', 'mixer'],
  stuckLearning: ['learning', 'meters'],
  sampleRate: ['devices', 'bluetooth'],
  permission: ['noSound', 'practice'],
  deviceLost: ['devices', 'phone'],
  interrupted: ['phone', 'noSound'],
  learning: ['stuckLearning', 'cancelling'],
  cancelling: ['holdingBack', 'gain'],
  holdingBack: ['stillRings', 'gain'],
  notches: ['notchSettings', 'hollow'],
  meters: ['limiter', 'noSound'],
  predict: ['learning', 'cancelling'],
  mute: ['gain', 'noSound'],
  gain: ['holdingBack', 'soundCheck'],
  setups: ['presets', 'stillRings'],
  clarity: ['limiter', 'presets'],
  limiter: ['meters', 'gain'],
  notchSettings: ['notches', 'hollow'],
  presets: ['setups'],
  wiring: ['mixer', 'devices', 'placement'],
  mixer: ['wiring', 'echo'],
  devices: ['sampleRate', 'deviceLost'],
  placement: ['soundCheck', 'stillRings'],
  phone: ['interrupted', 'bluetooth'],
  bluetooth: ['wiring', 'echo'],
}
