export default {
  title: 'Langue',
  note: 'Le son continue pendant le changement.',
}
