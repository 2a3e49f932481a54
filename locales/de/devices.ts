export default {
  refresh: 'Aktualisieren',
  input: 'Eingang',
  output: 'Ausgang',
  automatic: 'Automatisch',
  inUse: 'Aktiv',
  notConnected: 'Nicht verbunden',
  channels_one: '{{count}} Kanal',
  channels_other: '{{count}} Kanäle',
  inputChannel: 'Eingangskanal',
  noInterface:
    'Kein USB-Interface gefunden. Schließen Sie eines an, dann erscheint es hier. Das eingebaute Mikrofon dient nur zum Ausprobieren.',
  fixedOutput: 'Den Ausgang wählt hier das System: meist das zuletzt angeschlossene Gerät.',
  testTone: 'Testton',
  testToneHint:
    '1\u00a0kHz bei −20\u00a0dBFS für eine Sekunde, auch bei Stummschaltung. Drehen Sie die Anlage vorher leiser.',
  rate: {
    title: 'Abtastrate',
    required: 'erforderlich',
    converted: 'Der Ton wird auf diese Rate umgerechnet. Das Gerät selbst behält seine eigene.',
    refused:
      'Das Gerät bleibt bei {{rate}}. Ändern Sie die Rate am Gerät selbst oder nehmen Sie ein anderes.',
  },
  wrongRate: {
    title: 'Läuft mit {{rate}}',
    message: 'Predict und die Notches sind aus.',
    fix: '{{rate}} nutzen',
  },
  lost: {
    title: '{{name}} ist getrennt',
    message: 'Der Ton pausiert. Schließen Sie es wieder an.',
    backTitle: '{{name}} ist wieder da',
    backMessage: 'Der Ton pausiert, bis Sie fortsetzen.',
    useBuiltIn: 'Eingebaute Geräte',
    confirmTitle: 'Mikrofon und Lautsprecher des Geräts nutzen?',
    confirmMessage:
      'Der Ton kommt dann aus dem Lautsprecher dieses Geräts statt aus der Anlage und kann pfeifen. Er startet stumm: Senken Sie den Gain, bevor Sie ihn einschalten.',
  },
  resume: 'Fortsetzen',
  interrupted: {
    title: 'Der Ton pausiert',
    waiting: 'Ein Anruf oder eine andere App belegt das Audio.',
    needsResume: 'Er kommt nicht von selbst zurück.',
  },
  stalled: {
    title: 'Das Audiogerät antwortet nicht',
    message: 'Prüfen Sie Kabel und Stromversorgung.',
  },
  silentInput: {
    title: 'Vom Eingang kommt nichts',
    message: 'Prüfen Sie den Kanal und schließen Sie Apps, die aufnehmen.',
  },
  stopped: {
    title: 'Das Audio ist gestoppt',
    start: 'Starten',
  },
  failed: {
    title: 'Das Audio konnte nicht starten',
    retry: 'Erneut versuchen',
  },
  practice: {
    name: 'Übungsraum',
    description:
      'Eine aufgenommene Stimme in einem simulierten Saal. Ohne Mikrofon, Ihre Einstellungen bleiben unverändert.',
    title: 'Übungsraum (Simulation)',
    leave: 'Verlassen',
    step: {
      unmute: 'Tippen Sie auf „$t(main:unmute)“, um die Stimme zu hören.',
      raise: 'Heben Sie den Fader Richtung {{ringDb}} an, bis es pfeift.',
      predict: 'Das ist Rückkopplung. Schalten Sie Predict ein.',
      wait: 'Geben Sie Predict etwa 20 Sekunden.',
      further: 'Heben Sie den Fader jetzt auf {{provenDb}} an.',
      heldBack: 'Die App hält den Gain zurück. Bleibt das so, senken Sie den Fader.',
      done: '{{pastDb}} über der Koppelgrenze. Ohne Predict würde es pfeifen.',
    },
  },
}
