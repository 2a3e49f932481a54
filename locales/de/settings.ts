export default {
  title: 'Einstellungen',
  general: 'Allgemein',
  legalHint: 'Datenschutz, Gehörschutz, Lizenzen und Version',
  reset: {
    heading: 'Neu anfangen',
    hint: 'Setzt alles auf den Standard zurück. Ihre Presets bleiben erhalten.',
    action: 'Alle Einstellungen zurücksetzen',
    title: 'Alle Einstellungen zurücksetzen?',
    description:
      'Der Ton wird stummgeschaltet und Predict ausgeschaltet. Alle Regler, die Audiogeräte und die Sprache gehen auf den Standard zurück. Ihre Presets bleiben erhalten.',
    confirm: 'Stumm und zurücksetzen',
    done: 'Einstellungen zurückgesetzt',
    doneHint: 'Der Ton bleibt stumm, bis Sie ihn einschalten.',
  },
  storage: {
    unsaved: 'Ihre Einstellungen werden nicht gespeichert',
    unsavedHint: 'Der Speicher ist voll oder gesperrt. Der Ton ist nicht betroffen.',
    retry: 'Erneut versuchen',
    settings: 'Es gelten die Standardeinstellungen',
    presets: 'Einige Presets wurden nicht geladen',
    unreadable: 'Die gespeicherte Datei war nicht lesbar. Sie wurde aufbewahrt, nicht gelöscht.',
    newer:
      'Die gespeicherte Datei stammt von einer neueren App-Version. Sie wurde aufbewahrt, nicht gelöscht.',
    partial: 'Ein Teil der Datei war beschädigt. Der Rest wurde geladen und eine Kopie aufbewahrt.',
  },
}
