export default {
  title: 'Détail de la chaîne',
  description: 'Dans l’ordre du signal. Les changements s’entendent aussitôt.',
  saveAsPreset: 'Enregistrer comme préréglage',
  control: '{{stage}}\u00a0: {{control}}',
  predict: {
    title: '$t(main:predict)',
    description:
      'Analyse la salle et annule le larsen avant qu’il ne monte. Choisissez Rapide pour un micro qui bouge.',
    speed: 'Vitesse d’adaptation',
    slow: 'Lente',
    normal: 'Normale',
    fast: 'Rapide',
  },
  notches: {
    title: 'Notchs',
    description: 'Le filet de sécurité\u00a0: une coupe étroite sur chaque fréquence qui siffle.',
    maxCount: 'Nombre max.',
    maxDepth: 'Profondeur max.',
    sensitivity: 'Sensibilité',
    low: 'Faible',
    med: 'Moyenne',
    high: 'Élevée',
  },
  deEsser: {
    title: 'De-esser',
    description: 'Adoucit les «\u00a0s\u00a0» sifflants qui dépassent le seuil.',
    threshold: 'Seuil',
    frequency: 'Fréquence',
  },
  clarity: {
    title: 'Clarté',
    description: 'Retire les grondements et allège le bas-médium.',
    amount: 'Intensité',
  },
  presence: {
    title: 'Présence',
    description: 'Relève les 3–5\u00a0kHz, qui rendent les mots intelligibles.',
    gain: 'Gain',
  },
  leveler: {
    title: 'Niveleur',
    description: 'Équilibre les voix fortes et faibles. Ajoute 6\u00a0dB au plus.',
    target: 'Cible',
  },
  limiter: {
    title: '$t(main:limiter)',
    description:
      'Aucune crête ne dépasse le plafond. Il limite le signal, pas le volume dans la salle.',
    ceiling: 'Plafond',
  },
}
