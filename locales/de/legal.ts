export default {
  title: 'Rechtliches',
  version: 'Version {{version}}',
  privacy: {
    title: 'Datenschutz',
    body: 'Die gesamte Verarbeitung findet auf diesem Gerät statt. Audio wird nie aufgezeichnet und verlässt das Gerät nicht. Die App hat kein Konto, sammelt keine Daten und nutzt kein Netzwerk. Gespeichert werden nur Ihre Einstellungen und Presets, und nur auf diesem Gerät.',
  },
  hearing: {
    title: 'Gehörschutz',
    body: 'Rückkopplung und hohe Lautstärke können Gehör und Lautsprecher schädigen. Keine Unterdrückung verhindert jedes Pfeifen. Der Limiter begrenzt das Signal, nicht die Lautstärke im Raum; die hängt von Ihrem Verstärker ab. Beginnen Sie leise, erhöhen Sie den Pegel langsam, machen Sie den Soundcheck vor dem Einlass und halten Sie eine Stummtaste in Reichweite.',
  },
  licence: {
    title: 'Lizenz',
    body: 'Diese App ist quelloffen unter der MIT-Lizenz und wird ohne Gewährleistung bereitgestellt.',
  },
  thirdParty: {
    title: 'Lizenzen Dritter',
    body: 'Die App baut auf den folgenden Werken auf. Tippen Sie auf einen Eintrag, um die Lizenz auf Englisch zu lesen.',
  },
}
