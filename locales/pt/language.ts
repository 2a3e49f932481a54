export default {
  title: 'Idioma',
  current: 'Idioma: {{name}}',
  note: 'O som continua durante a troca.',
}
