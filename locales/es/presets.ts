export default {
  title: 'Presets',
  description: 'Guarde un ajuste para cada sala u orador.',
  yours: 'Sus presets',
  used: '{{used}} de {{max}}',
  empty: 'Guarde su primer ajuste desde la pantalla principal.',
  emptyHint: 'Ajuste allí el sonido y toque «$t(presets:newFromCurrent)».',
  newFromCurrent: 'Nuevo con el ajuste actual',
  newTitle: 'Nuevo preset',
  newHint: 'Guarda todos los controles como están, incluida la ganancia general.',
  name: 'Nombre',
  updated: 'Modificado el {{date}}',
  apply: 'Aplicar',
  active: 'En uso',
  actionOn: '{{action}}: {{name}}',
  more: 'Más acciones',
  rename: 'Cambiar nombre',
  renameTitle: 'Cambiar el nombre del preset',
  duplicate: 'Duplicar',
  overwrite: {
    action: 'Sobrescribir con el ajuste actual',
    title: '¿Sobrescribir este preset?',
    description:
      '«{{name}}» guardará el ajuste actual. Sus valores anteriores no se podrán recuperar.',
    confirm: 'Sobrescribir',
  },
  delete: {
    title: '¿Eliminar este preset?',
    description: '«{{name}}» no se podrá recuperar. El sonido no cambia.',
  },
  done: {
    saved: 'Guardado: {{name}}',
    deleted: 'Eliminado: {{name}}',
  },
  problems: {
    nameEmpty: 'Escriba un nombre.',
    nameTooLong: 'Use {{maxLength}} caracteres como máximo.',
    nameTaken: 'Ya tiene un preset con este nombre.',
    limitReached: 'Ha llegado al límite de {{maxPresets}} presets. Elimine uno primero.',
    missing: 'Este preset se eliminó en otra pestaña.',
    notSaved:
      'No se guardó: el almacenamiento está lleno o bloqueado. Libere espacio e inténtelo de nuevo.',
  },
}
