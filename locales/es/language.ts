export default {
  title: 'Idioma',
  current: 'Idioma: {{name}}',
  note: 'El sonido no se interrumpe al cambiar.',
}
