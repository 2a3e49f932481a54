export default {
  title: 'Préréglages',
  description: 'Gardez un réglage par salle ou par orateur.',
  yours: 'Vos préréglages',
  used: '{{used}} sur {{max}}',
  empty: 'Enregistrez votre premier réglage depuis l’écran principal.',
  emptyHint: 'Réglez-y le son, puis touchez «\u00a0$t(presets:newFromCurrent)\u00a0».',
  newFromCurrent: 'Créer depuis le réglage actuel',
  newTitle: 'Nouveau préréglage',
  newHint: 'Garde toutes les commandes telles quelles, gain général compris.',
  name: 'Nom',
  updated: 'Modifié le {{date}}',
  apply: 'Appliquer',
  active: 'Actif',
  actionOn: '{{action}}\u00a0: {{name}}',
  more: 'Autres actions',
  rename: 'Renommer',
  renameTitle: 'Renommer le préréglage',
  duplicate: 'Dupliquer',
  overwrite: {
    action: 'Remplacer par le réglage actuel',
    title: 'Remplacer ce préréglage\u00a0?',
    description:
      '«\u00a0{{name}}\u00a0» contiendra le réglage actuel. Ses anciennes valeurs seront perdues.',
    confirm: 'Remplacer',
  },
  delete: {
    title: 'Supprimer ce préréglage\u00a0?',
    description: '«\u00a0{{name}}\u00a0» sera perdu. Le son ne change pas.',
  },
  done: {
    saved: 'Enregistré\u00a0: {{name}}',
    deleted: 'Supprimé\u00a0: {{name}}',
  },
  problems: {
    nameEmpty: 'Saisissez un nom.',
    nameTooLong: 'Utilisez {{maxLength}} caractères au plus.',
    nameTaken: 'Un préréglage porte déjà ce nom.',
    limitReached:
      'Vous avez atteint la limite de {{maxPresets}} préréglages. Supprimez-en un d’abord.',
    missing: 'Ce préréglage a été supprimé dans un autre onglet.',
    notSaved:
      'Non enregistré\u00a0: le stockage est plein ou bloqué. Libérez de l’espace et réessayez.',
  },
}
