export default {
  title: 'Chain Detail',
  description: 'In the order the sound passes through. Changes are heard at once.',
  saveAsPreset: 'Save as preset',
  control: '{{stage}}: {{control}}',
  predict: {
    title: '$t(main:predict)',
    description:
      'Learns the room and cancels feedback before it builds. Choose Fast for a microphone that moves.',
    speed: 'Adaptation speed',
    slow: 'Slow',
    normal: 'Normal',
    fast: 'Fast',
  },
  notches: {
    title: 'Notches',
    description: 'The safety net: a narrow cut at each frequency that rings.',
    maxCount: 'Max count',
    maxDepth: 'Max depth',
    sensitivity: 'Sensitivity',
    low: 'Low',
    med: 'Medium',
    high: 'High',
  },
  deEsser: {
    title: 'De-esser',
    description: 'Softens sharp “s” sounds that rise above the threshold.',
    threshold: 'Threshold',
    frequency: 'Frequency',
  },
  clarity: {
    title: 'Clarity',
    description: 'Takes out rumble and low-mid mud.',
    amount: 'Amount',
  },
  presence: {
    title: 'Presence',
    description: 'Lifts 3–5\u00a0kHz, where words are understood.',
    gain: 'Gain',
  },
  leveler: {
    title: 'Leveler',
    description: 'Evens out loud and quiet voices. Adds 6\u00a0dB at most.',
    target: 'Target',
  },
  limiter: {
    title: '$t(main:limiter)',
    description: 'No peak gets past the ceiling. It caps the signal, not the loudness in the room.',
    ceiling: 'Ceiling',
  },
}
