export default {
  title: 'Legal',
  version: 'Version {{version}}',
  privacy: {
    title: 'Privacy',
    body: 'All processing happens on this device. Audio is never recorded and never leaves it. The app has no account, collects no data and uses no network. Only your settings and presets are stored, and only on this device.',
  },
  hearing: {
    title: 'Hearing safety',
    body: 'Feedback and loud sound can damage hearing and speakers. No suppressor prevents every howl. The limiter caps the signal, not the loudness in the room, which depends on your amplifier. Start quiet, raise the level slowly, do a sound check before people arrive, and keep a mute within reach.',
  },
  licence: {
    title: 'Licence',
    body: 'This app is open source under the MIT licence, and comes with no warranty.',
  },
  thirdParty: {
    title: 'Third-party licences',
    body: 'The app is built with the work below. Tap an entry to read its licence, in English.',
  },
}
