export default {
  title: 'Sprache',
  current: 'Sprache: {{name}}',
  note: 'Der Ton läuft beim Wechsel weiter.',
}
