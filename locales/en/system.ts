export default {
  microphonePrompt:
    'The app listens to the microphone to remove feedback before it reaches the speakers. Nothing is recorded or sent.',
  notification: {
    channel: 'Live audio',
    live: 'The microphone is live',
    muted: 'The output is muted',
    paused: 'Audio is paused. Tap to see why.',
    mute: 'Mute',
    stop: 'Stop',
  },
}
