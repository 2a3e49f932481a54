export default {
  title: 'Signalkette',
  description: 'In der Reihenfolge des Signals. Änderungen sind sofort zu hören.',
  saveAsPreset: 'Als Preset speichern',
  control: '{{stage}}: {{control}}',
  predict: {
    title: '$t(main:predict)',
    description:
      'Lernt den Raum und unterdrückt Rückkopplung, bevor sie entsteht. Wählen Sie Schnell für ein bewegtes Mikrofon.',
    speed: 'Anpassungstempo',
    slow: 'Langsam',
    normal: 'Normal',
    fast: 'Schnell',
  },
  notches: {
    title: 'Notches',
    description: 'Das Sicherheitsnetz: eine schmale Absenkung bei jeder Frequenz, die pfeift.',
    maxCount: 'Max. Anzahl',
    maxDepth: 'Max. Tiefe',
    sensitivity: 'Empfindlichkeit',
    low: 'Niedrig',
    med: 'Mittel',
    high: 'Hoch',
  },
  deEsser: {
    title: 'De-Esser',
    description: 'Mildert scharfe S-Laute oberhalb der Schwelle.',
    threshold: 'Schwelle',
    frequency: 'Frequenz',
  },
  clarity: {
    title: 'Klarheit',
    description: 'Entfernt Rumpeln und dumpfe tiefe Mitten.',
    amount: 'Stärke',
  },
  presence: {
    title: 'Präsenz',
    description: 'Hebt 3–5\u00a0kHz an, wo Sprache verständlich wird.',
    gain: 'Gain',
  },
  leveler: {
    title: 'Leveler',
    description: 'Gleicht laute und leise Stimmen an. Hebt um höchstens 6\u00a0dB an.',
    target: 'Zielpegel',
  },
  limiter: {
    title: '$t(main:limiter)',
    description:
      'Keine Spitze übersteigt die Obergrenze. Er begrenzt das Signal, nicht die Lautstärke im Raum.',
    ceiling: 'Obergrenze',
  },
}
