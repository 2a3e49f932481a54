export default {
  title: 'Idioma',
  note: 'O som continua durante a troca.',
}
