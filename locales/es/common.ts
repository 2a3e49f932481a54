export default {
  back: 'Atrás',
  close: 'Cerrar',
  cancel: 'Cancelar',
  save: 'Guardar',
  delete: 'Eliminar',
  continue: 'Continuar',
  help: 'Ayuda',
  helpOn: 'Ayuda: {{topic}}',
  dismiss: 'Descartar',
  tabs: {
    label: 'Pantallas',
    main: 'Principal',
    chain: 'Cadena',
    presets: 'Presets',
    settings: 'Ajustes',
  },
}
