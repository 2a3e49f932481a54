export default {
  problem: {
    notAsked: {
      title: 'Mikrofonzugriff nötig',
      message: 'Ohne ihn kommt kein Ton durch. Nichts wird aufgenommen.',
    },
    refused: {
      title: 'Mikrofonzugriff abgelehnt',
      message: 'Erst mit Ihrer Erlaubnis kommt Ton durch.',
    },
    expired: {
      title: 'Mikrofonzugriff abgelaufen',
      message: 'Der Ton ist aus. Erlauben Sie ihn erneut, und nicht nur für dieses Mal.',
    },
    blocked: {
      title: 'Mikrofonzugriff ist aus',
      message:
        'Erlauben Sie dieser App das Mikrofon in den Einstellungen des Handys und kehren Sie zurück.',
    },
    blockedSite: {
      title: 'Das Mikrofon ist blockiert',
      message: 'Wählen Sie das Symbol neben der Webadresse und erlauben Sie das Mikrofon.',
    },
    restricted: {
      title: 'Das Mikrofon ist gesperrt',
      message: 'Eine Richtlinie auf diesem Gerät sperrt es. Fragen Sie, wer das Gerät verwaltet.',
    },
    restrictedSite: {
      title: 'Dieser Browser darf das Mikrofon nicht nutzen',
      message:
        'Erlauben Sie es in den Datenschutzeinstellungen des Systems und öffnen Sie die Seite über https.',
    },
    noMicrophone: {
      title: 'Kein Mikrofon gefunden',
      message: 'Schließen Sie ein Mikrofon oder ein USB-Audio-Interface an.',
    },
  },
  remedy: {
    ask: 'Mikrofon erlauben',
    openSettings: 'Einstellungen öffnen',
    checkAgain: 'Erneut prüfen',
  },
}
