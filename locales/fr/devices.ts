export default {
  refresh: 'Actualiser',
  input: 'Entrée',
  output: 'Sortie',
  automatic: 'Automatique',
  inUse: 'Utilisé',
  notConnected: 'Non connecté',
  channels_one: '{{count}} canal',
  channels_other: '{{count}} canaux',
  inputChannel: 'Canal d’entrée',
  noInterface:
    'Aucune interface USB trouvée. Branchez-en une et elle apparaîtra ici. Le micro intégré ne sert qu’à essayer l’application.',
  fixedOutput: 'Ici, le système choisit la sortie\u00a0: en général le dernier appareil branché.',
  testTone: 'Tonalité de test',
  testToneHint:
    '1\u00a0kHz à −20\u00a0dBFS pendant une seconde, même son coupé. Baissez d’abord la sono.',
  rate: {
    title: 'Fréquence d’échantillonnage',
    required: 'requise',
    converted: 'Le son est converti à cette fréquence. L’appareil, lui, garde la sienne.',
    refused:
      'L’appareil reste à {{rate}}. Changez la fréquence sur l’appareil lui-même, ou utilisez-en un autre.',
  },
  wrongRate: {
    title: 'Fonctionne à {{rate}}',
    message: 'Predict et les notchs sont inactifs.',
    fix: 'Passer à {{rate}}',
  },
  lost: {
    title: '{{name}}\u00a0: appareil débranché',
    message: 'Le son est en pause. Rebranchez l’appareil.',
    backTitle: '{{name}} est de retour',
    backMessage: 'Le son reste en pause jusqu’à la reprise.',
    useBuiltIn: 'Utiliser l’intégré',
    confirmTitle: 'Utiliser le micro et le haut-parleur intégrés\u00a0?',
    confirmMessage:
      'Le son sortira du haut-parleur de cet appareil, et non de la sono, et peut partir en larsen. Il démarre coupé\u00a0: baissez le gain avant de le rétablir.',
  },
  resume: 'Reprendre',
  interrupted: {
    title: 'Le son est en pause',
    waiting: 'Un appel ou une autre application utilise l’audio.',
    needsResume: 'Il ne reviendra pas tout seul.',
  },
  stalled: {
    title: 'L’appareil audio ne répond plus',
    message: 'Vérifiez son câble et son alimentation.',
  },
  silentInput: {
    title: 'Rien n’arrive de l’entrée',
    message: 'Vérifiez le canal et fermez les applications qui enregistrent.',
  },
  stopped: {
    title: 'L’audio est arrêté',
    start: 'Démarrer',
  },
  failed: {
    title: 'L’audio n’a pas pu démarrer',
    retry: 'Réessayer',
  },
  practice: {
    name: 'Salle d’essai',
    description:
      'Une voix enregistrée dans une salle simulée. Sans micro, et vos réglages restent intacts.',
    title: 'Salle d’essai (simulation)',
    leave: 'Quitter',
    step: {
      unmute: 'Touchez «\u00a0$t(main:unmute)\u00a0» pour entendre la voix.',
      raise: 'Montez le fader vers {{ringDb}}, jusqu’au larsen.',
      predict: 'C’est le larsen. Activez Predict.',
      wait: 'Laissez à Predict environ 20\u00a0secondes.',
      further: 'Montez maintenant le fader à {{provenDb}}.',
      heldBack: 'L’app retient le gain. Si cela dure, baissez le fader.',
      done: '{{pastDb}} au-delà du seuil de larsen. Sans Predict, cela sifflerait.',
    },
  },
}
