export default {
  problem: {
    notAsked: {
      title: 'Accès au micro requis',
      message: 'Sans lui, aucun son ne passe. Rien n’est enregistré.',
    },
    refused: {
      title: 'Accès au micro refusé',
      message: 'Aucun son ne passe tant que vous ne l’autorisez pas.',
    },
    expired: {
      title: 'L’accès au micro a pris fin',
      message: 'Le son est arrêté. Autorisez-le de nouveau, pas seulement pour cette fois.',
    },
    blocked: {
      title: 'Accès au micro désactivé',
      message: 'Activez le micro pour cette app dans les réglages du téléphone, puis revenez.',
    },
    blockedSite: {
      title: 'Le micro est bloqué',
      message: 'Cliquez sur l’icône à côté de l’adresse du site et autorisez le micro.',
    },
    restricted: {
      title: 'L’accès au micro est restreint',
      message: 'Une règle de cet appareil le bloque. Contactez la personne qui le gère.',
    },
    restrictedSite: {
      title: 'Ce navigateur n’a pas accès au micro',
      message:
        'Autorisez-le dans les réglages de confidentialité du système, et ouvrez cette page en https.',
    },
    noMicrophone: {
      title: 'Aucun micro détecté',
      message: 'Branchez un micro ou une interface audio USB.',
    },
  },
  remedy: {
    ask: 'Autoriser le micro',
    openSettings: 'Ouvrir les réglages',
    checkAgain: 'Revérifier',
  },
}
