export default {
  refresh: 'Refresh',
  input: 'Input',
  output: 'Output',
  automatic: 'Automatic',
  inUse: 'In use',
  notConnected: 'Not connected',
  channels_one: '{{count}} channel',
  channels_other: '{{count}} channels',
  inputChannel: 'Input channel',
  noInterface:
    'No USB interface found. Connect one, and it will appear here. The built-in microphone is only for trying the app out.',
  fixedOutput: 'The system chooses the output here: usually the device that was connected last.',
  testTone: 'Test tone',
  testToneHint:
    '1\u00a0kHz at −20\u00a0dBFS for one second, even while muted. Turn the PA down first.',
  rate: {
    title: 'Sample rate',
    required: 'required',
    converted: 'The sound is converted to this rate. The device itself keeps its own.',
    refused: 'The device stays at {{rate}}. Change the rate on the device itself, or use another.',
  },
  wrongRate: {
    title: 'Running at {{rate}}',
    message: 'Predict and the notches are off.',
    fix: 'Use {{rate}}',
  },
  lost: {
    title: '{{name}} is disconnected',
    message: 'The sound is paused. Plug it back in.',
    backTitle: '{{name}} is back',
    backMessage: 'The sound stays paused until you resume.',
    useBuiltIn: 'Use built-in',
    confirmTitle: 'Use the built-in microphone and speaker?',
    confirmMessage:
      'The sound will come from this device’s own speaker, not from the PA, and can howl. It starts muted: lower the gain before you unmute.',
  },
  resume: 'Resume',
  interrupted: {
    title: 'The sound is paused',
    waiting: 'A call or another app has the audio.',
    needsResume: 'It will not come back by itself.',
  },
  stalled: {
    title: 'The audio device has stopped',
    message: 'Check its cable and power.',
  },
  silentInput: {
    title: 'Nothing is coming from the input',
    message: 'Check the channel, and close other apps that record.',
  },
  stopped: {
    title: 'The audio is stopped',
    start: 'Start',
  },
  failed: {
    title: 'The audio could not start',
    retry: 'Try again',
  },
  practice: {
    name: 'Practice room',
    description:
      'A recorded voice in a simulated hall. It needs no microphone and leaves your settings as they are.',
    title: 'Practice room (simulation)',
    leave: 'Leave',
    step: {
      unmute: 'Tap “$t(main:unmute)” to hear the voice.',
      raise: 'Raise the fader towards {{ringDb}}, until the room rings.',
      predict: 'That is feedback. Turn Predict on.',
      wait: 'Give Predict about 20 seconds to learn.',
      further: 'Now raise the fader to {{provenDb}}.',
      heldBack: 'The app is holding the gain back. If that lasts, lower the fader.',
      done: '{{pastDb}} past the howl point. Without Predict, this would howl.',
    },
  },
}
