export default {
  back: 'Zurück',
  close: 'Schließen',
  cancel: 'Abbrechen',
  save: 'Speichern',
  delete: 'Löschen',
  continue: 'Weiter',
  help: 'Hilfe',
  helpOn: 'Hilfe: {{topic}}',
  dismiss: 'Ausblenden',
  tabs: {
    label: 'Bereiche',
    main: 'Start',
    chain: 'Kette',
    presets: 'Presets',
    settings: 'Einstellungen',
  },
}
