export default {
  microphonePrompt:
    'Die App braucht das Mikrofon, um Rückkopplungen zu entfernen, bevor sie die Lautsprecher erreichen. Nichts wird aufgezeichnet oder gesendet.',
  notification: {
    channel: 'Live-Audio',
    live: 'Das Mikrofon ist offen',
    muted: 'Der Ausgang ist stumm',
    paused: 'Audio pausiert. Tippen Sie, um den Grund zu sehen.',
    mute: 'Stumm',
    stop: 'Beenden',
  },
}
