export default {
  title: 'Language',
  current: 'Language: {{name}}',
  note: 'The sound carries on while you switch.',
}
