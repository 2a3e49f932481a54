export default {
  title: 'Language',
  note: 'The sound carries on while you switch.',
}
