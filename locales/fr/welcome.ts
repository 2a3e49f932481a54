export default {
  progress: 'Étape {{step}} sur {{total}}',
  language: {
    label: 'Bienvenue',
    title: 'Plus de voix, sans le larsen.',
    lead: 'Cette app empêche votre sono de siffler. La mise en route prend deux minutes. Choisissez d’abord votre langue.',
  },
  feedback: {
    label: 'Le larsen',
    title: 'Le larsen, c’est du son qui tourne en rond.',
    lead: 'Le micro capte l’enceinte, qui rejoue ce son. Chaque tour est plus fort que le précédent, jusqu’au sifflement.',
    remedy:
      '*Predict* apprend votre salle et retire le son qui revient\u00a0: la voix peut être plus forte. Si une note siffle encore, un *notch* étroit n’atténue qu’elle.',
  },
  microphone: {
    label: 'Micro',
    title: 'L’app doit entendre le micro.',
    lead: 'La voix traverse cette app avant d’arriver à l’enceinte. Une interface USB demande aussi cette autorisation.',
    notRecorded: {
      title: 'Rien n’est enregistré',
      text: 'Le son ne fait que passer.',
    },
    notSent: {
      title: 'Rien n’est envoyé',
      text: 'Tout se fait sur cet appareil.',
    },
    muted: {
      title: 'Le son est coupé à l’ouverture',
      text: 'C’est vous qui le rétablissez.',
    },
    granted: 'Le micro est autorisé',
    skip: 'Plus tard',
  },
  connect: {
    label: 'Branchement',
    title: 'Branchez votre interface.',
    lead: 'Baissez d’abord l’enceinte et désactivez Direct Monitor sur l’interface.',
    waiting: 'En attente d’une interface USB…',
    appears: 'Son nom s’affichera ici.',
    speak: 'Parlez\u00a0: le vumètre doit bouger.',
    finish: 'Terminer',
    builtIn: 'Utiliser le micro intégré',
    practice: 'Essayer la Salle d’essai',
    practiceNote: 'Une salle et une voix simulées. Aucun micro requis.',
    otherDevices: 'Choisir d’autres appareils',
    warning: {
      title: 'Baissez d’abord le volume',
      text: 'Le haut-parleur de cet appareil est tout près de son micro et peut siffler très fort. Commencez doucement, loin de l’oreille, ou mettez un casque filaire. Le micro intégré sert à essayer l’app, pas à sonoriser un événement.',
      confirm: 'Compris',
    },
  },
  hint: {
    setup: 'Choisissez un réglage rapide ou un lieu.',
    lower: 'Baissez le fader vers {{db}}.',
    predict: 'Activez Predict. Le son arrive en douceur.',
    talk: 'Parlez 30 secondes dans le micro.',
    gain: 'Montez le gain, lentement.',
    dismiss: 'Masquer ces conseils',
  },
}
