export default {
  back: 'Retour',
  close: 'Fermer',
  cancel: 'Annuler',
  save: 'Enregistrer',
  delete: 'Supprimer',
  continue: 'Continuer',
  help: 'Aide',
  helpOn: 'Aide\u00a0: {{topic}}',
  dismiss: 'Masquer',
  tabs: {
    label: 'Écrans',
    main: 'Principal',
    chain: 'Chaîne',
    presets: 'Préréglages',
    settings: 'Réglages',
  },
}
