export default {
  title: 'Réglages',
  general: 'Général',
  legalHint: 'Confidentialité, audition, licences et version',
  reset: {
    heading: 'Repartir de zéro',
    hint: 'Rétablit toutes les valeurs par défaut. Vos préréglages sont conservés.',
    action: 'Réinitialiser tous les réglages',
    title: 'Réinitialiser tous les réglages\u00a0?',
    description:
      'Le son est coupé et Predict désactivé. Toutes les commandes, les appareils audio et la langue reprennent leur valeur par défaut. Vos préréglages sont conservés.',
    confirm: 'Couper et réinitialiser',
    done: 'Réglages réinitialisés',
    doneHint: 'Le son reste coupé jusqu’à ce que vous le rétablissiez.',
  },
  storage: {
    unsaved: 'Vos réglages ne sont pas enregistrés',
    unsavedHint: 'Le stockage est plein ou bloqué. Le son n’est pas affecté.',
    retry: 'Réessayer',
    settings: 'Les réglages par défaut sont rétablis',
    presets: 'Des préréglages n’ont pas pu être chargés',
    unreadable: 'Le fichier enregistré est illisible. Il a été conservé, pas effacé.',
    newer:
      'Le fichier enregistré vient d’une version plus récente de l’app. Il a été conservé, pas effacé.',
    partial:
      'Une partie du fichier enregistré était abîmée. Le reste a été chargé, et une copie conservée.',
  },
}
