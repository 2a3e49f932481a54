export default {
  title: 'Langue',
  current: 'Langue\u00a0: {{name}}',
  note: 'Le son continue pendant le changement.',
}
