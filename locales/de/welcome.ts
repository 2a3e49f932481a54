export default {
  progress: 'Schritt {{step}} von {{total}}',
  language: {
    label: 'Willkommen',
    title: 'Mehr Stimme, ohne Pfeifen.',
    lead: 'Diese App stoppt Rückkopplungen Ihrer Anlage. Das Einrichten dauert zwei Minuten. Wählen Sie zuerst Ihre Sprache.',
  },
  feedback: {
    label: 'Rückkopplung',
    title: 'Pfeifen ist Schall, der im Kreis läuft.',
    lead: 'Das Mikrofon hört den Lautsprecher, und der spielt es erneut ab. Jede Runde wird lauter, bis es pfeift.',
    remedy:
      '*Predict* lernt Ihren Raum und rechnet den zurückkehrenden Schall heraus. So darf die Stimme lauter sein. Pfeift noch ein Ton, senkt ein schmaler *Notch* nur diesen ab.',
  },
  microphone: {
    label: 'Mikrofon',
    title: 'Die App muss das Mikrofon hören.',
    lead: 'Die Stimme läuft durch diese App zum Lautsprecher. Auch ein USB-Interface braucht diese Erlaubnis.',
    notRecorded: {
      title: 'Nichts wird aufgenommen',
      text: 'Der Ton läuft nur hindurch.',
    },
    notSent: {
      title: 'Nichts wird gesendet',
      text: 'Alles bleibt auf diesem Gerät.',
    },
    muted: {
      title: 'Sie startet immer stumm',
      text: 'Ton gibt es erst, wenn Sie wollen.',
    },
    granted: 'Das Mikrofon ist erlaubt',
    skip: 'Nicht jetzt',
  },
  connect: {
    label: 'Anschließen',
    title: 'Interface anschließen.',
    lead: 'Drehen Sie zuerst den Lautsprecher leise und schalten Sie am Interface Direct Monitor aus.',
    waiting: 'Warte auf ein USB-Interface…',
    appears: 'Sein Name erscheint hier.',
    speak: 'Sprechen Sie: Schlägt der Pegel aus?',
    finish: 'Fertig',
    builtIn: 'Eingebautes Mikro nutzen',
    practice: 'Übungsraum ausprobieren',
    practiceNote: 'Raum und Stimme simuliert. Kein Mikrofon nötig.',
    otherDevices: 'Andere Geräte wählen',
    warning: {
      title: 'Zuerst leiser stellen',
      text: 'Der Lautsprecher dieses Geräts sitzt direkt neben seinem Mikrofon und kann laut pfeifen. Beginnen Sie leise und nicht am Ohr, oder nehmen Sie Kopfhörer mit Kabel. Das eingebaute Mikro ist zum Ausprobieren da, nicht für Veranstaltungen.',
      confirm: 'Verstanden',
    },
  },
  hint: {
    setup: 'Wählen Sie ein Schnell-Setup oder einen Raum.',
    lower: 'Ziehen Sie den Fader auf etwa {{db}}.',
    predict: 'Schalten Sie Predict ein. Der Ton blendet ein.',
    talk: 'Sprechen Sie 30 Sekunden ins Mikrofon.',
    gain: 'Erhöhen Sie jetzt langsam den Gain.',
    dismiss: 'Tipps ausblenden',
  },
}
