export default {
  title: 'Sprache',
  note: 'Der Ton läuft beim Wechsel weiter.',
}
