export default {
  title: 'Idioma',
  note: 'El sonido no se interrumpe al cambiar.',
}
