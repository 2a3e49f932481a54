export default {
  title: 'Settings',
  general: 'General',
  legalHint: 'Privacy, hearing safety, licences and version',
  reset: {
    heading: 'Start over',
    hint: 'Puts everything back to its default. Your presets are kept.',
    action: 'Reset all settings',
    title: 'Reset all settings?',
    description:
      'This mutes the sound and switches Predict off. Every control, the audio devices and the language go back to their defaults. Your presets are kept.',
    confirm: 'Mute and reset',
    done: 'Settings reset',
    doneHint: 'The sound is muted until you unmute it.',
  },
  storage: {
    unsaved: 'Your settings are not being saved',
    unsavedHint: 'Storage is full or blocked. The sound is not affected.',
    retry: 'Try again',
    settings: 'Settings are back to their defaults',
    presets: 'Some presets could not be loaded',
    unreadable: 'The saved file could not be read. It has been kept, not erased.',
    newer: 'The saved file is from a newer version of the app. It has been kept, not erased.',
    partial: 'Part of the saved file was damaged. The rest has been loaded, and a copy kept.',
  },
}
