export default {
  progress: 'Step {{step}} of {{total}}',
  language: {
    label: 'Welcome',
    title: 'More voice, without the howl.',
    lead: 'This app stops a PA from feeding back. Setting up takes two minutes. First, choose your language.',
  },
  feedback: {
    label: 'Feedback',
    title: 'A howl is sound going in circles.',
    lead: 'The microphone hears the speaker, and the speaker plays that again. Each lap is louder than the last, until it howls.',
    remedy:
      '*Predict* learns your room and takes the returning sound out, so the voice can be louder. If a pitch still rings, a narrow *notch* turns down just that pitch.',
  },
  microphone: {
    label: 'Microphone',
    title: 'It has to hear the microphone.',
    lead: 'The voice passes through this app on its way to the speaker. A USB interface needs this permission too.',
    notRecorded: {
      title: 'Nothing is recorded',
      text: 'Sound passes through and is gone.',
    },
    notSent: {
      title: 'Nothing is sent',
      text: 'It all happens on this device.',
    },
    muted: {
      title: 'It always opens muted',
      text: 'No sound until you ask for it.',
    },
    granted: 'The microphone is allowed',
    skip: 'Not now',
  },
  connect: {
    label: 'Connect',
    title: 'Plug in your interface.',
    lead: 'Turn the speaker down first, and switch off Direct Monitor on the interface.',
    waiting: 'Waiting for a USB interface…',
    appears: 'Its name will appear here.',
    speak: 'Speak: the meter should move.',
    finish: 'Finish',
    builtIn: 'Use built-in mic',
    practice: 'Try the Practice room',
    practiceNote: 'A simulated room and voice. No microphone needed.',
    otherDevices: 'Choose other devices',
    warning: {
      title: 'Turn the volume down first',
      text: 'This device’s own speaker sits right beside its microphone, so it can howl loudly. Start quietly and keep it away from your ear, or use wired headphones. The built-in mic is for trying the app, not for a live event.',
      confirm: 'Got it',
    },
  },
  hint: {
    setup: 'Pick a Quick Setup or a Venue.',
    lower: 'Pull the fader down to about {{db}}.',
    predict: 'Turn Predict on. The sound fades in.',
    talk: 'Talk into the mic for 30 seconds.',
    gain: 'Now raise the gain, slowly.',
    dismiss: 'Hide these tips',
  },
}
