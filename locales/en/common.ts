export default {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  delete: 'Delete',
  continue: 'Continue',
  help: 'Help',
  helpOn: 'Help: {{topic}}',
  dismiss: 'Dismiss',
  tabs: {
    label: 'Screens',
    main: 'Main',
    chain: 'Chain',
    presets: 'Presets',
    settings: 'Settings',
  },
}
